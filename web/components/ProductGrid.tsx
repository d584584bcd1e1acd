/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { buildProductUrl } from '@freguesia/domain/storeUrls';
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

export function ProductGrid({ site, profile, products, eagerPhotoCount }: ProductGridProps): VNode {
  return (
    <ul className="grid" aria-label="Produtos">
      {products.map((product, index) => (
        <li key={product.productRef} className="tile" data-product={JSON.stringify(selectCartProduct(product))}>
          <a href={buildProductUrl(site.basePath, profile.storeSlug, product.productRef)}>
            <Photo url={product.thumbnailUrl} isLazy={index >= eagerPhotoCount} />
            {product.originalPriceCents !== null && <span className="offer-badge">Oferta</span>}
            <p className="eyebrow">{product.brand ?? product.category}</p>
            <p className="tile-name">{product.name}</p>
            <Price product={product} />
          </a>
          <div className="tile-overlay">
            <Stepper />
          </div>
        </li>
      ))}
    </ul>
  );
}
