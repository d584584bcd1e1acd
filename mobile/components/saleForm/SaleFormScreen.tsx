import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { calculateDraftTotalCents } from '../../lib/saleForm/saleDraft';
import type { SaleForm } from '../../lib/saleForm/useSaleForm';
import { spacing } from '../../lib/theme';
import { ProfitText } from '../ledger/ProfitText';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { FieldError } from '../ui/FieldFrame';
import { MoneyText } from '../ui/MoneyText';
import { NavigationBar } from '../ui/NavigationBar';
import { ScreenLayout, ScrollContent } from '../ui/ScreenLayout';
import { SaleCustomerRow } from './SaleCustomerRow';
import { SaleLinesCard } from './SaleLinesCard';
import { SalePaymentSection } from './SalePaymentSection';
import { useSalePickers } from './useSalePickers';

export function SaleFormScreen({ title, form }: { title: string; form: SaleForm }): ReactElement {
  const { draft, errors } = form;
  const { pickCustomer, pickProduct } = useSalePickers(form);

  const openFirstPicker = useEffectEvent(() => {
    if (!draft.customer) pickCustomer();
    else if (draft.lines.length === 0) pickProduct();
  });
  useEffect(() => openFirstPicker(), []);

  return (
    <ScreenLayout
      header={<NavigationBar isModal title={title} />}
      footer={
        <View style={styles.footer}>
          <View role="group" aria-label="Total da venda" style={styles.totals}>
            <MoneyText variant="smallTitle" amountCents={calculateDraftTotalCents(draft)} />
            <ProfitText lines={draft.lines} discountCents={draft.discountCents} />
          </View>
          <Button icon="check" label="Salvar venda" onPress={form.saveSale} style={styles.saveButton} />
        </View>
      }
    >
      <ScrollContent>
        <RowGroup>
          <SaleCustomerRow form={form} onPress={pickCustomer} />
        </RowGroup>
        {errors.customer ? <FieldError message={errors.customer} /> : null}
        <SaleLinesCard form={form} onAddProduct={pickProduct} />
        {errors.lines ? <FieldError message={errors.lines} /> : null}
        <SalePaymentSection form={form} />
      </ScrollContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  // The totals take the spare width, and the button fills a line of its own once it wraps.
  totals: { flexGrow: 100, maxWidth: '100%' },
  saveButton: { flexGrow: 1, paddingHorizontal: spacing.lg },
});
