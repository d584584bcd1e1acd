/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { formatMoney } from '@freguesia/domain/money';
import { insertNonBreakingSpaces } from '@freguesia/domain/text';
import type { VNode } from 'preact';
import type { CartLine } from '../cart';
import { OrderSent } from '../components/OrderSent';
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
  const title = `Pedido enviado · ${formatStoreTitle(profile)}`;
  return renderDocument(
    { site, title, script: { name: 'orderSentPage', storeSlug: profile.storeSlug } },
    <OrderSent
      site={site}
      profile={profile}
      confirmationNumber={order.confirmationNumber}
      summary={<OrderLines order={order} />}
      primaryAction={
        <WhatsappButton
          profile={profile}
          label={`Avisar ${getResellerName(profile)} no WhatsApp`}
          message={`Enviei o pedido ${order.confirmationNumber} pela sua loja:\n${formatOrderLines(order.lines)}`}
          isPrimary
        />
      }
    />,
  );
}

function OrderLines({ order }: { order: OrderSummary }): VNode {
  return (
    <>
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
    </>
  );
}
