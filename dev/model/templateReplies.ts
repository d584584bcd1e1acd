import { formatGreeting } from '@freguesia/domain/personName';
import { formatList } from '@freguesia/domain/text';
import type { PromptData } from '@freguesia/functions/src/assistant/promptData';

type DataOfKind<Kind> = Extract<PromptData, { kind: Kind }>;

const MAX_DESCRIBED_CUSTOMER_COUNT = 3;

/** Fills a fixed Portuguese template with `data`. */
export function buildTemplateReply(data: PromptData): string {
  switch (data.kind) {
    case 'message':
      return buildMessageReply(data);
    case 'suggestion':
      return buildSuggestionReply(data);
    case 'weekly':
      return buildWeeklyReply(data);
  }
}

function buildMessageReply({ firstName, purchases: [latestPurchase] }: DataOfKind<'message'>): string {
  const body = latestPurchase
    ? `Queria saber o que você achou de ${latestPurchase.productName}. Quando estiver acabando, me avisa que eu separo mais para você.`
    : 'Separei algumas opções do catálogo e lembrei de você. Quer que eu mande as fotos?';
  return `${formatGreeting(firstName)} Tudo bem? ${body}`;
}

function buildSuggestionReply({ purchases: [latestPurchase], catalogNames }: DataOfKind<'suggestion'>): string {
  return JSON.stringify({
    productName: catalogNames[0],
    reason: `Combina com ${latestPurchase?.productName}, da última compra, e é uma novidade para experimentar.`,
  });
}

function buildWeeklyReply({ customers }: DataOfKind<'weekly'>): string {
  const sentences = customers.slice(0, MAX_DESCRIBED_CUSTOMER_COUNT).map(({ firstName, purchases }) => {
    const productNames = purchases.map((purchase) => purchase.productName);
    return `${firstName || 'Uma cliente'} levou ${formatList(productNames, 3)}.`;
  });
  return `${sentences.join(' ')} Que tal mandar uma mensagem para agradecer?`;
}
