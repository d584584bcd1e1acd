/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { formatMoney } from '@freguesia/domain/money';
import type { VNode } from 'preact';
import type { StoreProduct } from '../storeApi';

export function Price({ product }: { product: StoreProduct }): VNode {
  return (
    <p className="price">
      {formatMoney(product.priceCents)}
      {product.originalPriceCents !== null && (
        <s>
          <span className="visually-hidden"> Antes: </span>
          {formatMoney(product.originalPriceCents)}
        </s>
      )}
    </p>
  );
}
