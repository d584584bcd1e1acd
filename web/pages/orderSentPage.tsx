/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { formatMoney } from '@freguesia/domain/money';
import { buildStoreUrl } from '@freguesia/domain/storeUrls';
import { insertNonBreakingSpaces } from '@freguesia/domain/text';
import type { CartLine } from '../cart';
import { EmptyState } from '../components/EmptyState';
import { Photo } from '../components/Photo';
import type { StoreProps } from '../components/storeProps';
import { WhatsappButton } from '../components/WhatsappButton';
import { formatOrderLines } from '../orderMessages';
import { formatStoreTitle, getResellerName } from '../resellerName';
import { renderDocument } from './renderDocument';

/** Has nothing about the shopper, since she may forward the page's link. */
export interface OrderSummary {
  confirmationNumber: string;
  lines: CartLine[];
  totalCents: number;
}

export function renderOrderSentPage({ site, profile, order }: StoreProps & { order: OrderSummary }): string {
  const resellerName = getResellerName(profile);
  return renderDocument(
    { site, title: `Pedido enviado · ${formatStoreTitle(profile)}` },
    <div className="page narrow">
      <main className="centered order-sent">
        <EmptyState
          icon="check"
          headingTag="h1"
          title="Pedido enviado!"
          message={`${resellerName} vai falar com você pelo WhatsApp para combinar o pagamento e a entrega.`}
        />
        <section className="card" aria-label="Resumo do pedido">
          <p className="confirmation">
            <span className="eyebrow">Número do pedido </span>
            <strong id="confirmation-number">{order.confirmationNumber}</strong>
          </p>
          <ul>
            {order.lines.map((line) => (
              <li key={line.productRef} className="line">
                <Photo url={line.thumbnailUrl} />
                <div className="line-text">
                  <p className="line-name">{insertNonBreakingSpaces(line.name)}</p>
                  <p className="line-detail">{`${line.quantity} × ${formatMoney(line.unitPriceCents)}`}</p>
                </div>
                <p>{formatMoney(line.quantity * line.unitPriceCents)}</p>
              </li>
            ))}
          </ul>
          <p className="order-total">
            Total <span>{formatMoney(order.totalCents)}</span>
          </p>
        </section>
        <WhatsappButton
          profile={profile}
          label={`Avisar ${resellerName} no WhatsApp`}
          message={`Enviei o pedido ${order.confirmationNumber} pela sua loja:\n${formatOrderLines(order.lines)}`}
          isPrimary
        />
        <a className="button secondary" href={buildStoreUrl(site.basePath, profile.storeSlug)}>
          Voltar para a loja
        </a>
      </main>
    </div>,
  );
}
