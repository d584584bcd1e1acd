import { documentIdSchema } from '@freguesia/domain/documents/fields';
import { isTombstone } from '@freguesia/domain/documents/tombstone';
import { renderCatalogPage, renderEmptyStorePage } from '@freguesia/web/pages/catalogPage';
import { renderCheckoutPage } from '@freguesia/web/pages/checkoutPage';
import { renderMissingRecordPage } from '@freguesia/web/pages/errorPages';
import { renderOrderSentPage, type OrderSummary } from '@freguesia/web/pages/orderSentPage';
import { renderPrivacyPage } from '@freguesia/web/pages/privacyPage';
import { renderProductPage } from '@freguesia/web/pages/productPage';
import type { Site } from '@freguesia/web/site';
import { Router } from 'express';
import { getStore, type Store } from './getStore';
import { listRelatedProducts, parseProductQuery, searchListing } from './searchListing';
import { getSearchParameters } from './searchParameters';
import type { StoreServices } from './storeServices';

export function createPageRoutes(services: StoreServices, site: Site): Router {
  const router = Router();

  router.get('/_privacidade', (_request, response) => {
    response.send(renderPrivacyPage(site));
  });

  router.get('/:slug', async (request, response) => {
    const { profile, listing } = await getStore(services, request.params.slug);
    if (listing.summary.productCount === 0) {
      response.send(renderEmptyStorePage({ site, profile }));
      return;
    }
    const results = searchListing(listing, parseProductQuery(getSearchParameters(request)));
    response.send(renderCatalogPage({ site, profile, results, summary: listing.summary }));
  });

  router.get('/:slug/p/:productRef', async (request, response) => {
    const { profile, listing } = await getStore(services, request.params.slug);
    const product = listing.productsByRef.get(request.params.productRef);
    if (!product) {
      response.status(404).send(renderMissingRecordPage({ site, profile }, 'product'));
      return;
    }
    const relatedProducts = listRelatedProducts(listing, product);
    response.send(renderProductPage({ site, profile, product, relatedProducts }));
  });

  router.get('/:slug/carrinho', async (request, response) => {
    const { profile } = await getStore(services, request.params.slug);
    response.send(renderCheckoutPage({ site, profile }));
  });

  router.get('/:slug/pedido/:orderId', async (request, response) => {
    const store = await getStore(services, request.params.slug);
    const order = await readOrderSummary(services, store, request.params.orderId);
    if (order) response.send(renderOrderSentPage({ site, profile: store.profile, order }));
    else response.status(404).send(renderMissingRecordPage({ site, profile: store.profile }, 'order'));
  });

  return router;
}

async function readOrderSummary(
  { repository }: StoreServices,
  { accountId, listing }: Store,
  orderId: string,
): Promise<OrderSummary | undefined> {
  if (!documentIdSchema.safeParse(orderId).success) return undefined;
  const order = await repository.readOrder(accountId, orderId);
  if (!order || isTombstone(order)) return undefined;

  const lines = order.lines.map((line) => ({
    ...line,
    thumbnailUrl: listing.productsByRef.get(line.productRef)?.thumbnailUrl ?? null,
  }));
  return { confirmationNumber: order.confirmationNumber, lines, totalCents: order.totalCents };
}
