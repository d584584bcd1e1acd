import type { ReactElement } from 'react';
import { useIsAssistantEnabled } from '../../lib/assistant/useIsAssistantEnabled';
import { useSheets } from '../../lib/overlays/sheetContext';
import { RowGroup } from '../ui/Card';
import { IconCircle } from '../ui/IconCircle';
import { ListRow } from '../ui/ListRow';
import { SuggestionSheet } from './SuggestionSheet';

export function AssistantSuggestion({ customerId }: { customerId: string }): ReactElement | null {
  const { openSheet } = useSheets();
  if (!useIsAssistantEnabled()) return null;

  return (
    <RowGroup>
      <ListRow
        title="O que oferecer agora?"
        subtitle="A assistente sugere um produto"
        leading={<IconCircle icon="zap" tone="accent" />}
        onPress={() => openSheet(<SuggestionSheet customerId={customerId} />)}
      />
    </RowGroup>
  );
}
