import path from 'node:path';
import { loadSite } from '@freguesia/web/site';
import express, { type Express, type Router } from 'express';
import type { Dependencies } from '../dependencies';
import { createFirestoreRepository } from './firestoreRepository';
import { createStoreRouter } from './storeRouter';
import { createStoreServices } from './storeServices';

/** The functions' build writes the store's assets beside its bundle. */
const BUNDLED_ASSETS_DIRECTORY = path.join(__dirname, 'store-assets');

/** Returns the HTTP function's handler. `getDependencies` is first called by the first request. */
export function createStoreApp(
  getDependencies: () => Dependencies,
  assetsDirectory = BUNDLED_ASSETS_DIRECTORY,
): Express {
  let router: Router | undefined;
  return express()
    .disable('x-powered-by')
    .use((request, response, next) => {
      router ??= createFirestoreRouter(getDependencies(), assetsDirectory);
      router(request, response, next);
    });
}

function createFirestoreRouter(dependencies: Dependencies, assetsDirectory: string): Router {
  const { storeBaseUrl } = dependencies.settings;
  const services = createStoreServices(createFirestoreRepository(dependencies), dependencies.clock, storeBaseUrl);
  return createStoreRouter(services, loadSite(storeBaseUrl, assetsDirectory));
}
