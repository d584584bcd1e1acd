import type { SaleMethod } from '@freguesia/domain/documents/sale';
import { formatMoney } from '@freguesia/domain/money';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SALE_METHOD_OPTIONS } from '../../lib/ledger/methodOptions';
import { METHOD_LABELS } from '../../lib/ledger/saleLabels';
import { useSheets } from '../../lib/overlays/sheetContext';
import { wasPaidOnSave } from '../../lib/saleForm/editCommands';
import { previewInstalments } from '../../lib/saleForm/previewInstalments';
import { calculateDraftTotalCents, getInstalmentPlan } from '../../lib/saleForm/saleDraft';
import type { SaleForm } from '../../lib/saleForm/useSaleForm';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { ChipGroup } from '../ui/Chip';
import { FieldError } from '../ui/FieldFrame';
import { IconCircle } from '../ui/IconCircle';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';
import { DownPaymentSheet } from './DownPaymentSheet';
import { InstalmentPlanFields } from './InstalmentPlanFields';
import { SavedPaymentNotice } from './SavedPaymentNotice';

export function SalePaymentSection({ form }: { form: SaleForm }): ReactElement {
  const { draft, editedSale, errors, changeDraft } = form;
  const instalments = previewInstalments(draft, editedSale);
  const isCredit = draft.method === 'credit';

  function changeMethod(method: SaleMethod): void {
    // A sale saved as paid and corrected to credit was not received.
    const isCorrectedToCredit =
      method === 'credit' && editedSale !== null && editedSale.method !== 'credit' && wasPaidOnSave(editedSale);
    changeDraft({ method, replacesPayment: draft.replacesPayment || isCorrectedToCredit });
  }

  return (
    <Section title="Pagamento">
      <ChipGroup
        isStretched
        label="Forma de pagamento"
        options={SALE_METHOD_OPTIONS}
        value={draft.method}
        onChange={changeMethod}
      />
      {editedSale && <SavedPaymentNotice sale={editedSale} form={form} />}
      {(!editedSale || draft.replacesPayment) && !isCredit && (
        <RowGroup>
          <SwitchRow
            title="Já recebi"
            subtitle={draft.isReceived ? 'A venda entra como paga' : 'Fica em aberto para cobrar depois'}
            value={draft.isReceived}
            onChange={(isReceived) => changeDraft({ isReceived })}
          />
        </RowGroup>
      )}
      {instalments.length > 0 && (
        <InstalmentPlanFields
          plan={getInstalmentPlan(draft)}
          instalments={instalments}
          minimumDueDate={draft.date}
          onChange={changeDraft}
        />
      )}
      {!editedSale && isCredit && <DownPaymentControl form={form} />}
      {errors.payment ? <FieldError message={errors.payment} /> : null}
    </Section>
  );
}

function DownPaymentControl({ form: { draft, changeDraft } }: { form: SaleForm }): ReactElement | null {
  const { openSheet } = useSheets();
  const totalCents = calculateDraftTotalCents(draft);

  function editDownPayment(): void {
    openSheet(
      <DownPaymentSheet
        totalCents={totalCents}
        downPayment={draft.downPayment}
        onSubmit={(downPayment) => changeDraft({ downPayment })}
      />,
    );
  }

  if (!draft.downPayment) {
    return totalCents > 0 ? (
      <Button
        variant="link"
        size="small"
        icon="plus"
        label="Recebi uma entrada"
        onPress={editDownPayment}
        style={styles.link}
      />
    ) : null;
  }
  return (
    <RowGroup>
      <ListRow
        title={`Entrada de ${formatMoney(draft.downPayment.amountCents)}`}
        subtitle={METHOD_LABELS[draft.downPayment.method]}
        leading={<IconCircle icon="arrow-down-left" tone="accent" />}
        onPress={editDownPayment}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ link: { alignSelf: 'flex-start', marginLeft: 14 } });
