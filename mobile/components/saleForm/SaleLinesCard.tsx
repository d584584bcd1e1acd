import type { SaleLine } from '@freguesia/domain/documents/sale';
import { MAX_SALE_QUANTITY } from '@freguesia/domain/limits';
import { formatMoney } from '@freguesia/domain/money';
import { calculateSubtotalCents } from '@freguesia/domain/sales/saleAmounts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSheets } from '../../lib/overlays/sheetContext';
import { replaceLine } from '../../lib/saleForm/saleDraft';
import type { SaleForm } from '../../lib/saleForm/useSaleForm';
import { spacing } from '../../lib/theme';
import { SaleLinePhoto } from '../ledger/SaleLinePhoto';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Stepper } from '../ui/Stepper';
import { SaleDiscountSheet } from './SaleDiscountSheet';
import { SaleLineSheet } from './SaleLineSheet';

export function SaleLinesCard({ form, onAddProduct }: { form: SaleForm; onAddProduct(): void }): ReactElement {
  const { lines, discountCents } = form.draft;
  const { openSheet } = useSheets();

  function editDiscount(): void {
    openSheet(
      <SaleDiscountSheet
        subtotalCents={calculateSubtotalCents(lines)}
        discountCents={discountCents}
        onSubmit={(amountCents) => form.changeDraft({ discountCents: amountCents })}
      />,
    );
  }

  return (
    <RowGroup>
      {lines.map((line, index) => (
        <SaleLineRow
          key={index}
          line={line}
          onChange={(newLine) => form.changeLines((current) => replaceLine(current, index, newLine))}
        />
      ))}
      <View style={styles.actions}>
        <Button variant="link" size="small" icon="plus" label="Adicionar produto" onPress={onAddProduct} />
        {lines.length > 0 && (
          <Button
            variant="mutedLink"
            size="small"
            label={discountCents > 0 ? `Desconto de ${formatMoney(discountCents)}` : 'Dar desconto'}
            onPress={editDiscount}
          />
        )}
      </View>
    </RowGroup>
  );
}

function SaleLineRow({ line, onChange }: { line: SaleLine; onChange(line: SaleLine): void }): ReactElement {
  const { openSheet } = useSheets();
  const priceText = line.unitPriceCents === 0 ? 'Brinde' : formatMoney(line.unitPriceCents);
  const changeQuantity = (quantity: number): void => onChange({ ...line, quantity });
  return (
    <ListRow
      title={line.name}
      subtitle={`${priceText} · ${line.unitCostCents === null ? 'falta o custo' : 'alterar'}`}
      leading={<SaleLinePhoto line={line} />}
      action={
        <Stepper
          label={line.name}
          value={line.quantity}
          minimum={0}
          maximum={MAX_SALE_QUANTITY}
          onChange={changeQuantity}
        />
      }
      onPress={() => openSheet(<SaleLineSheet line={line} onSubmit={onChange} onRemove={() => changeQuantity(0)} />)}
    />
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 2,
  },
});
