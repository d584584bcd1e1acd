import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { INACTIVE_DAY_COUNT } from '../../lib/customers/customerFilters';
import type { CustomerListOptions } from '../../lib/customers/customerList';
import { routes } from '../../lib/routes';
import { Button } from '../ui/Button';
import { EmptyState, NoResultsState } from '../ui/EmptyState';

const EMPTY_FILTER_STATES = {
  owing: { icon: 'check-circle', title: 'Ninguém está devendo', message: 'Todas as suas clientes estão em dia.' },
  repurchase: {
    icon: 'refresh-cw',
    title: 'Nada para repor agora',
    message: 'Quando o produto de uma cliente estiver acabando, ela aparece aqui.',
  },
  birthday: {
    icon: 'gift',
    title: 'Nenhum aniversário',
    message: 'Ninguém com a data anotada faz aniversário neste mês.',
  },
  inactive: {
    icon: 'smile',
    title: 'Ninguém sumiu',
    message: `Quem ficar ${INACTIVE_DAY_COUNT} dias sem comprar aparece aqui.`,
  },
} as const;

interface CustomerListEmptyStateProps {
  hasCustomers: boolean;
  options: CustomerListOptions;
  onClearFilter(): void;
}

export function CustomerListEmptyState({
  hasCustomers,
  options,
  onClearFilter,
}: CustomerListEmptyStateProps): ReactElement {
  const query = options.query.trim();

  if (!hasCustomers) {
    return (
      <EmptyState
        icon="users"
        title="Sua freguesia começa aqui"
        message="Traga suas clientes da agenda do celular ou cadastre uma por uma."
      >
        <Button icon="download" label="Trazer da agenda" onPress={() => router.navigate(routes.contactImport)} />
        <Button variant="secondary" label="Cadastrar cliente" onPress={() => router.navigate(routes.newCustomer)} />
      </EmptyState>
    );
  }

  if (options.filter === 'all') {
    return (
      <NoResultsState>
        <Button
          variant="secondary"
          icon="user-plus"
          label="Cadastrar cliente"
          onPress={() => router.navigate({ pathname: routes.newCustomer, params: { query } })}
        />
      </NoResultsState>
    );
  }

  return query ? (
    <NoResultsState>
      <Button variant="secondary" label="Buscar em todas" onPress={onClearFilter} />
    </NoResultsState>
  ) : (
    <EmptyState {...EMPTY_FILTER_STATES[options.filter]}>
      <Button variant="secondary" label="Ver todas" onPress={onClearFilter} />
    </EmptyState>
  );
}
