import { UPCOMING_DAYS } from '@freguesia/domain/repurchase/repurchaseStatus';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { RepurchaseSegment } from '../../lib/repurchase/repurchaseList';
import { routes } from '../../lib/routes';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

interface RepurchaseEmptyStateProps {
  segment: RepurchaseSegment;
  onChangeSegment(segment: RepurchaseSegment): void;
}

export function RepurchaseEmptyState({ segment, onChangeSegment }: RepurchaseEmptyStateProps): ReactElement {
  switch (segment) {
    case 'now':
      return (
        <EmptyState
          icon="check"
          title="Tudo em dia"
          message="Quando o produto de uma cliente estiver acabando, ela aparece aqui."
        >
          <Button
            variant="secondary"
            label={`Ver os próximos ${UPCOMING_DAYS} dias`}
            onPress={() => onChangeSegment('upcoming')}
          />
        </EmptyState>
      );
    case 'upcoming':
      return (
        <EmptyState
          icon="calendar"
          title="Nada previsto"
          message="Anote suas vendas e calculamos quando cada produto vai acabar."
        >
          <Button icon="plus" label="Anotar uma venda" onPress={() => router.navigate(routes.newSale())} />
        </EmptyState>
      );
    case 'snoozed':
      return (
        <EmptyState
          icon="clock"
          tone="neutral"
          title="Nada adiado"
          message="Quem você adiar ou lembrar fica aqui até voltar para a lista."
        >
          <Button variant="secondary" label="Ver a lista de agora" onPress={() => onChangeSegment('now')} />
        </EmptyState>
      );
  }
}
