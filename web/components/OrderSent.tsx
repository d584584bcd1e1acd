/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { buildStoreUrl } from '@freguesia/domain/storeUrls';
import type { ComponentChildren, VNode } from 'preact';
import { getResellerName } from '../resellerName';
import { EmptyState } from './EmptyState';
import type { StoreProps } from './storeProps';

interface OrderSentProps extends StoreProps {
  confirmationNumber: string;
  /** Goes under the number. */
  summary?: ComponentChildren;
  primaryAction: ComponentChildren;
}

export function OrderSent({ site, profile, confirmationNumber, summary, primaryAction }: OrderSentProps): VNode {
  return (
    <div id="order-sent-page" className="page narrow">
      <main className="centered order-sent" tabIndex={-1}>
        <EmptyState
          icon="check"
          headingTag="h1"
          title="Pedido enviado!"
          message={`${getResellerName(profile)} vai falar com você pelo WhatsApp para combinar o pagamento e a entrega.`}
        />
        <section className="card" aria-label="Resumo do pedido">
          <p className="confirmation">
            <span className="eyebrow">Número do pedido </span>
            <strong id="confirmation-number">{confirmationNumber}</strong>
          </p>
          {summary}
        </section>
        {primaryAction}
        <a className="button secondary" href={buildStoreUrl(site.basePath, profile.storeSlug)}>
          Voltar para a loja
        </a>
      </main>
    </div>
  );
}
