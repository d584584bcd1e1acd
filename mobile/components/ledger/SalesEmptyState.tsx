import { formatMonthAndYear } from '@freguesia/domain/dateFormat';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { SalesFilter } from '../../lib/ledger/salesList';
import { routes } from '../../lib/routes';
import { Button } from '../ui/Button';
import { EmptyState, NoResultsState } from '../ui/EmptyState';

interface SalesEmptyStateProps {
  filter: SalesFilter;
  hasSales: boolean;
  onClearStatus(): void;
}

export function SalesEmptyState({ filter, hasSales, onClearStatus }: SalesEmptyStateProps): ReactElement {
  const monthText = formatMonthAndYear(filter.monthDate);
  const newSaleButton = (
    <Button icon="plus" label="Anotar uma venda" onPress={() => router.navigate(routes.newSale())} />
  );
  const clearStatusButton = <Button variant="secondary" label="Ver todas" onPress={onClearStatus} />;

  if (!hasSales) {
    return (
      <EmptyState
        icon="shopping-bag"
        title="Sua primeira venda"
        message="Anote o que vendeu. As parcelas e o lucro aparecem aqui, já somados."
      >
        {newSaleButton}
      </EmptyState>
    );
  }
  if (filter.query.trim() !== '')
    return <NoResultsState>{filter.status !== 'all' && clearStatusButton}</NoResultsState>;

  switch (filter.status) {
    case 'open':
      return (
        <EmptyState icon="check" title="Nada em aberto" message="Todas as suas vendas estão pagas.">
          {clearStatusButton}
        </EmptyState>
      );
    case 'paid':
      return (
        <EmptyState
          icon="clock"
          tone="neutral"
          title="Nenhuma venda paga"
          message={`As vendas de ${monthText} aparecem aqui quando forem pagas.`}
        >
          {clearStatusButton}
        </EmptyState>
      );
    case 'all':
      return (
        <EmptyState icon="calendar" title="Mês sem vendas" message={`Nenhuma venda em ${monthText}.`}>
          {newSaleButton}
        </EmptyState>
      );
  }
}
