import { formatInteger } from '@freguesia/domain/text';
import type { ReactElement } from 'react';
import { EmptyState } from '../ui/EmptyState';
import { ProgressBar } from '../ui/ProgressBar';
import { ScreenLayout, ScrollContent } from '../ui/ScreenLayout';

export function ImportProgressScreen({
  savedCount,
  totalCount,
}: {
  savedCount: number;
  totalCount: number;
}): ReactElement {
  return (
    <ScreenLayout>
      <ScrollContent isCentered>
        <EmptyState
          icon="download"
          title="Trazendo suas clientes"
          message={`${formatInteger(savedCount)} de ${formatInteger(totalCount)}`}
        >
          <ProgressBar label="Clientes salvas" fraction={savedCount / totalCount} />
        </EmptyState>
      </ScrollContent>
    </ScreenLayout>
  );
}
