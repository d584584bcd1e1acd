import { DISCOUNT_ERROR_MESSAGES, formatDiscountPct, parseDiscountPct } from '@freguesia/domain/discountPct';
import type { Network } from '@freguesia/domain/documents/catalog';
import { calculateCostCents } from '@freguesia/domain/margin';
import { formatMoney } from '@freguesia/domain/money';
import { useState, type ReactElement } from 'react';
import { useSaveMutation } from '../../lib/account/useSaveMutation';
import { buildNetworkLinkMutation } from '../../lib/networks/networkMutations';
import { useCurrentSheet } from '../../lib/overlays/sheetContext';
import { useServices } from '../../lib/servicesContext';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { StatsCard } from '../ui/StatsCard';
import { TextField } from '../ui/TextField';

const EXAMPLE_PRICE_CENTS = 10_000;

interface NetworkDiscountSheetProps {
  network: Network;
  /** Null when the network is not linked yet. */
  savedDiscountPct: number | null;
}

export function NetworkDiscountSheet({ network, savedDiscountPct }: NetworkDiscountSheetProps): ReactElement {
  const { createId } = useServices();
  const { closeSheet } = useCurrentSheet();
  const saveMutation = useSaveMutation();
  const savedText = savedDiscountPct === null ? '' : formatDiscountPct(savedDiscountPct);
  const [discountText, setDiscountText] = useState(savedText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const discount = parseDiscountPct(discountText);
  const costCents = 'value' in discount ? calculateCostCents(EXAMPLE_PRICE_CENTS, discount.value) : null;

  async function saveDiscount(): Promise<void> {
    setIsSubmitted(true);
    if (!('value' in discount)) return;
    if (
      await saveMutation(buildNetworkLinkMutation(network, { enabled: true, discountPct: discount.value }, createId()))
    )
      closeSheet();
  }

  async function removeNetwork(discountPct: number): Promise<void> {
    const isSaved = await saveMutation(buildNetworkLinkMutation(network, { enabled: false, discountPct }, createId()), {
      successMessage: `${network.name} saiu do seu catálogo e da loja`,
      undo: buildNetworkLinkMutation(network, { enabled: true, discountPct }, createId()),
    });
    if (isSaved) closeSheet();
  }

  return (
    <Sheet
      title={network.name}
      subtitle="Quanto de desconto você tem sobre o preço da revista?"
      hasChanges={discountText !== savedText}
    >
      <TextField
        label="Seu desconto"
        suffix="%"
        keyboardType="decimal-pad"
        selectTextOnFocus
        value={discountText}
        onChangeText={setDiscountText}
        hint={savedDiscountPct === null ? undefined : 'As vendas que você já anotou não mudam.'}
        error={isSubmitted && 'errorCode' in discount ? DISCOUNT_ERROR_MESSAGES[discount.errorCode] : undefined}
      />
      <StatsCard
        stats={[
          { label: 'Na revista', value: formatMoney(EXAMPLE_PRICE_CENTS) },
          { label: 'Você paga', value: costCents === null ? '—' : formatMoney(costCents) },
          {
            label: 'Lucro',
            value: costCents === null ? '—' : formatMoney(EXAMPLE_PRICE_CENTS - costCents),
            color: 'accent',
          },
        ]}
      />
      <Button label={savedDiscountPct === null ? 'Adicionar marca' : 'Salvar desconto'} onPress={saveDiscount} />
      {savedDiscountPct !== null && (
        <Button variant="danger" label="Remover marca" onPress={() => removeNetwork(savedDiscountPct)} />
      )}
    </Sheet>
  );
}
