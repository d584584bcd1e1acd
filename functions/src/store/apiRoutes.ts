import { MAX_LINE_COUNT } from '@freguesia/domain/limits';
import express, { Router, type NextFunction, type Request, type Response } from 'express';
import { createOrder } from './createOrder';
import { getStore } from './getStore';
import { parseProductQuery, searchListing } from './searchListing';
import { getSearchParameters } from './searchParameters';
import { classifyError, STATUS_BY_ERROR_CODE, StoreError } from './storeError';
import type { StoreServices } from './storeServices';

const MAX_BODY_BYTES = 32 * 1024;

export function createApiRoutes(services: StoreServices): Router {
  const router = Router();

  router.get('/_api/stores/:slug', async (request, response) => {
    const { profile, listing } = await getStore(services, request.params.slug);
    response.json({ ...profile, ...searchListing(listing, parseProductQuery(getSearchParameters(request))) });
  });

  router.get('/_api/stores/:slug/products', async (request, response) => {
    const productRefs = getSearchParameters(request).getAll('ref');
    if (productRefs.length > MAX_LINE_COUNT) {
      const message = `ref may be given at most ${MAX_LINE_COUNT} times, received ${productRefs.length}`;
      throw new StoreError({ errorCode: 'invalidRequest', message });
    }
    const { listing } = await getStore(services, request.params.slug);
    response.json({ products: productRefs.flatMap((productRef) => listing.productsByRef.get(productRef) ?? []) });
  });

  router.post('/_api/stores/:slug/orders', express.json({ limit: MAX_BODY_BYTES }), async (request, response) => {
    // The Functions runtime parses the body first, under its own larger limit, and leaves the bytes in `rawBody`.
    if ('rawBody' in request && Buffer.isBuffer(request.rawBody) && request.rawBody.length > MAX_BODY_BYTES) {
      throw new StoreError({ errorCode: 'bodyTooLarge' });
    }
    response.json(await createOrder(services, request.params.slug, request.body));
  });

  router.use(sendFailure);
  return router;
}

/** Express recognizes an error handler by its four parameters. */
function sendFailure(error: unknown, _request: Request, response: Response, _next: NextFunction): void {
  const failure = classifyError(error);
  if ('retryAfterSeconds' in failure) response.set('Retry-After', String(failure.retryAfterSeconds));
  response.status(STATUS_BY_ERROR_CODE[failure.errorCode]).json(failure);
}
