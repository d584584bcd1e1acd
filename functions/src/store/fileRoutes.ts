import { documentIdSchema } from '@freguesia/domain/documents/fields';
import type { Site } from '@freguesia/web/site';
import express, { Router } from 'express';
import { z } from 'zod';
import type { StoreServices } from './storeServices';

/** Each upload gets a new media key, so a URL's bytes never change. */
const MEDIA_CACHE_CONTROL = 'public, max-age=31536000, immutable';
/** 30 days. */
const ASSET_CACHE_CONTROL = 'public, max-age=2592000';

const mediaParametersSchema = z.object({ accountId: documentIdSchema, mediaKey: documentIdSchema });

export function createFileRoutes({ repository }: StoreServices, site: Site): Router {
  const router = Router();

  router.use(
    '/_assets',
    express.static(site.publicDirectory, {
      redirect: false,
      setHeaders: (response) => response.setHeader('Cache-Control', ASSET_CACHE_CONTROL),
    }),
  );

  router.get('/_media/:accountId/:mediaKey.jpg', async (request, response) => {
    const { data: parameters } = mediaParametersSchema.safeParse(request.params);
    const bytes = parameters && (await repository.readMedia(parameters.accountId, parameters.mediaKey));
    if (bytes) response.set('Cache-Control', MEDIA_CACHE_CONTROL).type('jpeg').send(bytes);
    else response.set('Cache-Control', 'no-store').sendStatus(404);
  });

  return router;
}
