/** @jsxRuntime automatic */
/** @jsxImportSource preact */
// The cart lives in the browser, so these parts start hidden or blank. browser/cartView.ts shows each
// `data-cart-state` element while the cart is in that state, and fills each `data-cart-text` element.

import type { ComponentChildren, VNode } from 'preact';
import { buildCartPath } from '../storePaths';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { Photo } from './Photo';
import { Stepper } from './Stepper';
import type { StoreProps } from './storeProps';

/** browser/cartView.ts copies the template for each line, and fills in its texts and its stepper's labels. */
export function CartLines(): VNode {
  return (
    <>
      <ul id="cart-lines" className="card" aria-label="Itens do carrinho" />
      <template id="cart-line-template">
        <li className="line">
          <Photo url={null} />
          <div className="line-text">
            <p className="line-name" />
            <p className="line-detail" />
          </div>
          <Stepper productName="" />
        </li>
      </template>
    </>
  );
}

export function CartTotal({ label = 'Total' }: { label?: string }): VNode {
  return (
    <p className="total">
      {label} <strong data-cart-text="total" />
    </p>
  );
}

export function EmptyCart({ children }: { children?: ComponentChildren }): VNode {
  return (
    <div className="empty-cart" data-cart-state="empty" hidden>
      <EmptyState icon="bag" title="Seu carrinho está vazio" message="Escolha um produto para começar seu pedido.">
        {children}
        <RepeatOrderButton />
      </EmptyState>
    </div>
  );
}

/** Shown on wide screens. */
export function SideCart({ site, profile }: StoreProps): VNode {
  return (
    <aside className="side-cart" aria-labelledby="side-cart-title">
      <h2 id="side-cart-title">Seu carrinho</h2>
      <EmptyCart />
      <div data-cart-state="filled" hidden>
        <CartLines />
        <CartTotal />
        <a className="button" href={buildCartPath(site.basePath, profile.storeSlug)}>
          Continuar
        </a>
      </div>
    </aside>
  );
}

/** Shown on narrow screens. */
export function CartBar({ site, profile }: StoreProps): VNode {
  return (
    <nav className="cart-bar" aria-label="Carrinho">
      <a className="button" href={buildCartPath(site.basePath, profile.storeSlug)} data-cart-state="filled" hidden>
        <Icon name="bag" />
        <span className="cart-bar-label">
          Ver carrinho · <span data-cart-text="count" />
        </span>
        <span data-cart-text="total" />
      </a>
      <RepeatOrderButton />
    </nav>
  );
}

function RepeatOrderButton(): VNode {
  return (
    <button type="button" className="button secondary" data-repeat-order data-cart-state="repeatable" hidden>
      <Icon name="repeat" />
      Repetir último pedido
    </button>
  );
}
