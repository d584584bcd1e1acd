import type { ReactElement } from 'react';
import { useCurrentSheet } from '../../lib/overlays/sheetContext';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

/** Replaces a sheet's content when its debt is already paid or deleted. */
export function NoDebtState(): ReactElement {
  const { closeSheet } = useCurrentSheet();
  return (
    <EmptyState icon="check" title="Tudo pago" message="Não há mais nada em aberto aqui.">
      <Button variant="secondary" label="Fechar" onPress={closeSheet} />
    </EmptyState>
  );
}
