import { toCalendarDate } from '@freguesia/domain/calendarDate';
import { formatShortDate } from '@freguesia/domain/dateFormat';
import { formatWeeklyFigures } from '@freguesia/domain/sales/weeklyFigures';
import type { ReactElement } from 'react';
import { buildAccountWrite } from '../../lib/account/accountWrites';
import { useCollection, useRequireConnection, useSyncState } from '../../lib/account/syncHooks';
import { useSaveMutation } from '../../lib/account/useSaveMutation';
import { selectActiveConsentAt } from '../../lib/assistant/useIsAssistantEnabled';
import { useSheets } from '../../lib/overlays/sheetContext';
import { listLiveDocuments } from '../../lib/selectors/liveDocuments';
import { useToday } from '../../lib/useToday';
import { RowGroup } from '../ui/Card';
import { IconCircle } from '../ui/IconCircle';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { SwitchRow } from '../ui/SwitchRow';
import { AssistantTextSheet } from './AssistantTextSheet';
import { ConsentSheet } from './ConsentSheet';

const WEEKLY_SUMMARY_TITLE = 'Resumo da semana';

export function AssistantSettings(): ReactElement {
  const consentAt = useSyncState(selectActiveConsentAt);
  const hasUnsentWrites = useSyncState((state) => state.unsentMutations.length > 0);
  const saleDocuments = useCollection('sales');
  const { openSheet } = useSheets();
  const requireConnection = useRequireConnection();
  const saveMutation = useSaveMutation();
  const today = useToday();
  const isEnabled = consentAt !== null;

  async function toggleAssistant(): Promise<void> {
    if (isEnabled)
      await saveMutation({ description: 'Desligar a assistente', writes: [buildAccountWrite({ aiEnabled: false })] });
    else if (requireConnection()) openSheet(<ConsentSheet />);
  }

  function openWeeklySummary(): void {
    const sales = listLiveDocuments(saleDocuments);
    openSheet(
      <AssistantTextSheet
        title={WEEKLY_SUMMARY_TITLE}
        request={{ kind: 'weekly' }}
        recipient={null}
        introduction={formatWeeklyFigures(sales, today)}
      >
        {hasUnsentWrites && (
          <Notice
            tone="warning"
            icon="upload-cloud"
            message="O que ainda não foi enviado deste celular entra nos valores, mas não em quem comprou o quê."
          />
        )}
      </AssistantTextSheet>,
    );
  }

  return (
    <RowGroup>
      <SwitchRow
        title="Usar a assistente"
        subtitle={
          isEnabled
            ? `Autorizada em ${formatShortDate(toCalendarDate(consentAt), today)}`
            : 'Só funciona se você autorizar'
        }
        leading={<IconCircle icon="zap" />}
        value={isEnabled}
        onChange={toggleAssistant}
      />
      {isEnabled && (
        <ListRow title={WEEKLY_SUMMARY_TITLE} leading={<IconCircle icon="file-text" />} onPress={openWeeklySummary} />
      )}
    </RowGroup>
  );
}
