import type { OrderFields } from '@freguesia/domain/documents/order';
import { formatMoney } from '@freguesia/domain/money';
import { formatPhone } from '@freguesia/domain/phone';
import { formatGreeting } from '@freguesia/domain/personName';
import { buildWhatsappUrl } from '@freguesia/domain/whatsappUrl';
import type { EmailMessage } from '../dependencies';
import { buildEmail, type EmailBlock } from '../shared/emailLayout';

export function buildOrderEmail(to: string, order: OrderFields): EmailMessage {
  const { confirmationNumber, shopperName, shopperPhone, note, lines, totalCents } = order;
  const lineRows = lines.map((line) => ({
    label: `${line.quantity} × ${line.name}`,
    value: formatMoney(line.quantity * line.unitPriceCents),
  }));
  const noteBlocks: EmailBlock[] = note ? [{ type: 'quote', text: `Recado: ${note}` }] : [];
  const replyText = `${formatGreeting(shopperName)} Recebi seu pedido ${confirmationNumber}. Vamos combinar o pagamento e a entrega?`;
  return buildEmail({
    to,
    subject: `Novo pedido de ${shopperName}: ${formatMoney(totalCents)} (nº ${confirmationNumber})`,
    title: 'Chegou um pedido na sua loja',
    blocks: [
      {
        type: 'paragraph',
        text: `${shopperName} enviou o pedido ${confirmationNumber}.\nWhatsApp: ${formatPhone(shopperPhone)}`,
      },
      { type: 'table', rows: [...lineRows, { label: 'Total', value: formatMoney(totalCents), isEmphasized: true }] },
      ...noteBlocks,
      { type: 'button', label: 'Responder no WhatsApp', url: buildWhatsappUrl(shopperPhone, replyText) },
      { type: 'paragraph', text: 'Para transformar em venda, abra “Pedidos da loja” no Freguesia.' },
    ],
    footer: 'Você recebe um e-mail a cada pedido. Para parar, desligue esse aviso no Perfil do Freguesia.',
  });
}
