import zlib from 'node:zlib';
import { renderErrorPage } from '@freguesia/web/pages/errorPages';
import type { Site } from '@freguesia/web/site';
import compression from 'compression';
import { Router, type ErrorRequestHandler, type RequestHandler } from 'express';
import { createApiRoutes } from './apiRoutes';
import { createFileRoutes } from './fileRoutes';
import { createPageRoutes } from './pageRoutes';
import { buildSecurityHeaders } from './securityHeaders';
import { classifyError, STATUS_BY_ERROR_CODE } from './storeError';
import type { StoreServices } from './storeServices';

/** Brotli quality 5 makes a page 7% smaller than the default of 4, in about the same time. */
const COMPRESSION_OPTIONS = { brotli: { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 5 } } };

export function createStoreRouter(services: StoreServices, site: Site): Router {
  const headers = {
    ...buildSecurityHeaders(site),
    // Unlike `no-store`, this revalidates on every load and still allows the back/forward cache. Files override it.
    'Cache-Control': 'private, no-cache',
  };
  const routes = [createFileRoutes(services, site), createApiRoutes(services), createPageRoutes(services, site)];

  // The function's own URL drops the base URL's path prefix from a request, and a reverse proxy may keep it.
  return Router()
    .use(compression(COMPRESSION_OPTIONS), createHeaderMiddleware(headers))
    .use(routes)
    .use(`${site.basePath}/`, routes)
    .use((_request, response) => {
      response.status(404).send(renderErrorPage(site, 'pageNotFound'));
    })
    .use(createErrorPageHandler(site));
}

function createHeaderMiddleware(headers: Record<string, string>): RequestHandler {
  return (_request, response, next) => {
    response.set(headers);
    next();
  };
}

function createErrorPageHandler(site: Site): ErrorRequestHandler {
  return (error, _request, response, _next) => {
    const { errorCode } = classifyError(error);
    const hasOwnPage = errorCode === 'storeNotFound' || errorCode === 'storeUnavailable' || errorCode === 'internal';
    response
      .status(STATUS_BY_ERROR_CODE[errorCode])
      .send(renderErrorPage(site, hasOwnPage ? errorCode : 'pageNotFound'));
  };
}
