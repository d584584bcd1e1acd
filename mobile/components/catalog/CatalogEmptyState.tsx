import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useCatalog } from '../../lib/account/dataHooks';
import { useSyncState } from '../../lib/account/syncHooks';
import { hasActiveFilter, NO_FILTERS, selectSegmentEntries } from '../../lib/catalog/catalogList';
import type { CatalogList } from '../../lib/catalog/useCatalogList';
import { routes } from '../../lib/routes';
import { Button } from '../ui/Button';
import { EmptyState, NoResultsState } from '../ui/EmptyState';
import { OtherSegmentButton } from './OtherSegmentButton';
import { ProductGridSkeleton } from './ProductGridSkeleton';

export function CatalogEmptyState({ list }: { list: CatalogList }): ReactElement {
  const { options, hasLinkedNetwork, openProductForm } = list;
  const segmentEntries = selectSegmentEntries(useCatalog())[options.segment];
  const isLoading = useSyncState((state) => state.loadingNetworkIds.length > 0);

  if (segmentEntries.length > 0) return <NoMatchState list={list} />;
  if (options.segment === 'own') {
    return (
      <EmptyState
        icon="gift"
        title="Venda o que quiser"
        message="Cadastre produtos de qualquer marca, kits ou o que você mesma faz."
      >
        <Button icon="plus" label="Cadastrar produto" onPress={openProductForm} />
      </EmptyState>
    );
  }
  if (isLoading) return <ProductGridSkeleton />;
  return (
    <EmptyState
      icon="book-open"
      title={hasLinkedNetwork ? 'Ainda sem produtos' : 'O que você revende?'}
      message={
        hasLinkedNetwork
          ? 'As marcas que você escolheu estão sem produtos no momento.'
          : 'Escolha suas marcas e veja os produtos aqui, com foto e preço.'
      }
    >
      <Button label="Escolher marcas" onPress={() => router.navigate(routes.networks)} />
      <Button variant="link" label="Cadastrar um produto meu" onPress={openProductForm} />
    </EmptyState>
  );
}

/** Offers the most likely next action: clearing the filters, the other segment's matches, or a new product. */
function NoMatchState({ list }: { list: CatalogList }): ReactElement {
  const { options, changeOptions, openProductForm } = list;
  if (hasActiveFilter(options)) {
    return (
      <EmptyState
        icon="filter"
        tone="neutral"
        title="Nada com esses filtros"
        message="Limpe os filtros para ver mais produtos."
      >
        <Button variant="secondary" label="Limpar filtros" onPress={() => changeOptions(NO_FILTERS)} />
      </EmptyState>
    );
  }

  return (
    <NoResultsState>
      {list.otherSegmentMatchCount > 0 ? (
        <OtherSegmentButton list={list} />
      ) : (
        <Button variant="secondary" label="Cadastrar produto" onPress={openProductForm} />
      )}
    </NoResultsState>
  );
}
