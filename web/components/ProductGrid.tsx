/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { buildProductUrl } from '@freguesia/domain/storeUrls';
import { insertNonBreakingSpaces } from '@freguesia/domain/text';
import type { VNode } from 'preact';
import { selectCartProduct } from '../cart';
import type { StoreProduct } from '../storeApi';
import { Photo } from './Photo';
import { Price } from './Price';
import { Stepper } from './Stepper';
import type { StoreProps } from './storeProps';

interface ProductGridProps extends StoreProps {
  products: StoreProduct[];
  /** How many photos are on the first screen of a phone. The others load as they come near it. */
  eagerPhotoCount: number;
}

interface ProductTileProps extends StoreProps {
  product: StoreProduct;
  isPhotoLazy: boolean;
}

/** Three rows overflow a phone's first screen. */
const INITIAL_TILE_COUNT = 6;

/**
 * The tiles after the first screen are in a `noscript`, which a browser with JavaScript skips as text until
 * browser/deferredTiles.ts inserts them. A `ul` cannot hold one, so the list is declared by its roles.
 */
export function ProductGrid({ site, profile, products, eagerPhotoCount }: ProductGridProps): VNode {
  const tiles = products.map((product, index) => (
    <ProductTile
      key={product.productRef}
      site={site}
      profile={profile}
      product={product}
      isPhotoLazy={index >= eagerPhotoCount}
    />
  ));
  return (
    <div className="grid" role="list" aria-label="Produtos">
      {tiles.slice(0, INITIAL_TILE_COUNT)}
      {tiles.length > INITIAL_TILE_COUNT && <noscript id="deferred-tiles">{tiles.slice(INITIAL_TILE_COUNT)}</noscript>}
    </div>
  );
}

function ProductTile({ site, profile, product, isPhotoLazy }: ProductTileProps): VNode {
  return (
    <div className="tile" role="listitem" data-product={JSON.stringify(selectCartProduct(product))}>
      <a href={buildProductUrl(site.basePath, profile.storeSlug, product.productRef)}>
        <Photo url={product.thumbnailUrl} isLazy={isPhotoLazy} />
        {product.originalPriceCents !== null && <span className="offer-badge">Oferta</span>}
        <p className="eyebrow">{product.brand ?? product.category}</p>
        <p className="tile-name">{insertNonBreakingSpaces(product.name)}</p>
        <Price product={product} />
      </a>
      <div className="tile-overlay">
        <Stepper productName={product.name} />
      </div>
    </div>
  );
}
