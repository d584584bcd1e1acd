/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { buildPrivacyUrl, buildStoreUrl } from '@freguesia/domain/storeUrls';
import type { VNode } from 'preact';
import { CartLines, CartTotal, EmptyCart } from '../components/CartParts';
import { CheckoutFields } from '../components/CheckoutFields';
import { NavigationHeader } from '../components/Headers';
import { Icon } from '../components/Icon';
import { OrderSent } from '../components/OrderSent';
import type { StoreProps } from '../components/storeProps';
import { WhatsappButton } from '../components/WhatsappButton';
import { formatStoreTitle, getResellerName } from '../resellerName';
import { renderDocument } from './renderDocument';

export function renderCheckoutPage({ site, profile }: StoreProps): string {
  const title = `Seu carrinho · ${formatStoreTitle(profile)}`;
  return renderDocument(
    { site, title, script: { name: 'checkoutPage', storeSlug: profile.storeSlug } },
    <div className="page checkout">
      <NavigationHeader site={site} profile={profile} hasCartLink={false} />
      <main>
        <h1>Seu carrinho</h1>
        <CartChanges />
        <EmptyCart>
          <a className="button" href={buildStoreUrl(site.basePath, profile.storeSlug)}>
            Ver produtos
          </a>
        </EmptyCart>
        <form id="checkout-form" method="post" noValidate data-cart-state="filled" hidden>
          <fieldset id="checkout-controls">
            <CartLines />
            <div className="checkout-details">
              <CheckoutFields />
              <p className="hint">
                <Icon name="lock" />
                <span>
                  {`Você não paga nada agora. Seu nome e telefone vão só para ${getResellerName(profile)}. `}
                  <a href={buildPrivacyUrl(site.basePath)}>Privacidade</a>
                </span>
              </p>
              <div id="submit-bar" className="submit-bar">
                <p id="submit-error" className="notice danger" role="alert" />
                <div id="whatsapp-fallback" hidden>
                  <WhatsappButton profile={profile} label="Pedir pelo WhatsApp" message="Quero fazer este pedido:" />
                </div>
                <a id="earlier-order-link" className="button secondary" hidden>
                  Ver o pedido enviado
                </a>
                <CartTotal />
                <button id="submit-button" className="button">
                  Enviar pedido
                </button>
              </div>
            </div>
          </fieldset>
        </form>
      </main>
      <OrderSentTemplate site={site} profile={profile} />
    </div>,
  );
}

/** browser/showOrderSent.ts fills in the number, and sets the URL that the link reloads. */
function OrderSentTemplate({ site, profile }: StoreProps): VNode {
  const summaryLink = (
    <a className="button" href="?">
      Ver resumo do pedido
    </a>
  );
  return (
    <template id="order-sent-template">
      <OrderSent site={site} profile={profile} confirmationNumber="" primaryAction={summaryLink} />
    </template>
  );
}

/** Replaces the submit bar when the server reports a changed price or a missing product. */
function CartChanges(): VNode {
  return (
    <section
      id="cart-changes"
      className="notice cart-changes"
      aria-labelledby="cart-changes-title"
      tabIndex={-1}
      hidden
    >
      <h2 id="cart-changes-title">
        <Icon name="alert" />
        Seu carrinho mudou
      </h2>
      <p>O pedido ainda não foi enviado. Confira o que mudou na loja:</p>
      <ul id="cart-change-list" />
      <div data-cart-state="filled" hidden>
        <CartTotal label="Novo total" />
        <button id="confirm-button" className="button" form="checkout-form">
          Confirmar e enviar
        </button>
      </div>
    </section>
  );
}
