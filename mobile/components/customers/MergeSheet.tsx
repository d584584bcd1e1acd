import type { Customer } from '@freguesia/domain/documents/customer';
import type { Sale } from '@freguesia/domain/documents/sale';
import { MAX_NOTES_LENGTH } from '@freguesia/domain/limits';
import { formatMoney } from '@freguesia/domain/money';
import { formatPhone } from '@freguesia/domain/phone';
import { calculateToReceiveCents, listReceivables } from '@freguesia/domain/sales/ledgerTotals';
import { formatCount } from '@freguesia/domain/text';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatBirthday } from '../../lib/customers/customerLabels';
import { selectCustomerTotals } from '../../lib/customers/customerTotals';
import { useCustomerMerge } from '../../lib/customers/useCustomerMerge';
import { useCurrentSheet } from '../../lib/overlays/sheetContext';
import { routes } from '../../lib/routes';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Card, RowGroup } from '../ui/Card';
import { CheckMark } from '../ui/CheckMark';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { CustomerNotes } from './CustomerNotes';

function describeRecord({ phone }: Pick<Customer, 'phone'>, sales: readonly Sale[]): string {
  const { saleCount } = selectCustomerTotals(sales);
  const toReceiveCents = calculateToReceiveCents(listReceivables(sales));
  const salesText = saleCount === 0 ? 'Sem compras' : formatCount(saleCount, 'compra', 'compras');
  const balanceText = toReceiveCents > 0 ? ` · deve ${formatMoney(toReceiveCents)}` : '';
  return `${phone ? formatPhone(phone) : 'Sem telefone'}\n${salesText}${balanceText}`;
}

/** Previews the merge of two customers, and lets her choose whose name and phone remain. */
export function MergeSheet({ customerIds }: { customerIds: readonly [string, string] }): ReactElement {
  const { closeSheet } = useCurrentSheet();
  const merge = useCustomerMerge(customerIds, closeSheet);
  if (!merge) {
    return (
      <Sheet title="Cadastro não encontrado">
        <Notice icon="info" message="Ele foi excluído ou juntado em outro celular." />
      </Sheet>
    );
  }

  const { candidates, targetId, setTargetId, details, saveMerge } = merge;
  const mergedSales = candidates.flatMap((candidate) => candidate.sales);
  const birthdayText = formatBirthday(details);
  const excessLength = (details.notes?.length ?? 0) - MAX_NOTES_LENGTH;

  function editNotes(): void {
    closeSheet();
    router.navigate(routes.editCustomer(targetId));
  }

  return (
    <Sheet
      title="Juntar cadastros"
      subtitle="Escolha o nome que fica. Compras, pagamentos e lembretes dos dois continuam."
    >
      <RowGroup>
        {candidates.map(({ customer, sales }) => (
          <ListRow
            key={customer.id}
            role="radio"
            aria-checked={customer.id === targetId}
            title={customer.name}
            subtitle={describeRecord(customer, sales)}
            leading={<Avatar id={customer.id} name={customer.name} />}
            trailing={<CheckMark isChecked={customer.id === targetId} />}
            onPress={() => setTargetId(customer.id)}
          />
        ))}
      </RowGroup>
      <AppText variant="overline" color="muted" role="heading">
        Como vai ficar
      </AppText>
      <Card>
        <View>
          <AppText variant="bodyStrong">{details.name}</AppText>
          <AppText variant="caption" color="muted">
            {describeRecord(details, mergedSales)}
          </AppText>
          {birthdayText !== null && <AppText variant="caption" color="muted">{`Aniversário: ${birthdayText}`}</AppText>}
        </View>
        {details.notes !== null && <CustomerNotes notes={details.notes} />}
      </Card>
      {excessLength > 0 && (
        <Notice
          tone="danger"
          icon="alert-circle"
          message={`As anotações não cabem juntas. Apague ${formatCount(excessLength, 'letra', 'letras')} antes.`}
          action={{ label: 'Editar', onPress: editNotes }}
        />
      )}
      <Button label="Juntar cadastros" disabled={excessLength > 0} onPress={saveMerge} />
      <AppText variant="caption" color="muted" align="center">
        Não dá para separar depois.
      </AppText>
    </Sheet>
  );
}
