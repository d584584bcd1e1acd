import { toCalendarDate } from '@freguesia/domain/calendarDate';
import { formatRelativeDate } from '@freguesia/domain/dateFormat';
import { formatList } from '@freguesia/domain/text';
import type { WriteErrorCode } from '@freguesia/domain/writes/write';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeMutationFailure } from '../../lib/account/failureMessages';
import { useSignedInAccount } from '../../lib/account/syncHooks';
import { useShowToast } from '../../lib/overlays/toastContext';
import { useServices } from '../../lib/servicesContext';
import type { QueuedMutation } from '../../lib/sync/syncState';
import { spacing } from '../../lib/theme';
import { useToday } from '../../lib/useToday';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';

const MAX_LISTED_DEPENDENT_COUNT = 5;
/** A retry would get the same refusal, so discarding is the main action. */
const PERMANENT_ERROR_CODES: readonly WriteErrorCode[] = [
  'customerChanged',
  'documentDeleted',
  'documentExists',
  'orderAlreadyResolved',
];

export function UnsentMutationCard({ mutation }: { mutation: QueuedMutation }): ReactElement {
  const { sync } = useSignedInAccount();
  const { device } = useServices();
  const showToast = useShowToast();
  const today = useToday();
  const { id, description, createdAt, failure } = mutation;
  const isPermanentFailure = PERMANENT_ERROR_CODES.some((errorCode) => errorCode === failure?.errorCode);

  function showStorageFailure(): void {
    showToast({ message: describeMutationFailure({ errorCode: 'storageFailed', details: {} }), isError: true });
  }

  async function discardMutation(): Promise<void> {
    const dependents = sync.listDependentMutations(id).map((dependent) => `“${dependent.description}”`);
    const dependentsText =
      dependents.length > 0 ? ` Isso também afeta: ${formatList(dependents, MAX_LISTED_DEPENDENT_COUNT)}.` : '';
    const isConfirmed = await device.requestConfirmation({
      title: 'Descartar esta alteração?',
      message: `A alteração “${description}” não será salva.${dependentsText}`,
      confirmLabel: 'Descartar',
      isDestructive: true,
    });
    if (isConfirmed) await sync.discardMutation(id).catch(showStorageFailure);
  }

  return (
    <Card>
      <View style={styles.heading}>
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{description}</AppText>
          <AppText
            variant="caption"
            color="muted"
          >{`Você anotou ${formatRelativeDate(toCalendarDate(createdAt), today)}`}</AppText>
        </View>
        {failure ? <Badge tone="danger" label="Não foi salva" /> : <Badge label="Aguardando" />}
      </View>
      {failure && (
        <>
          <Notice tone="danger" icon="alert-circle" message={describeMutationFailure(failure)} />
          <ButtonRow>
            <Button
              size="small"
              variant={isPermanentFailure ? 'secondary' : 'primary'}
              label="Tentar de novo"
              onPress={() => sync.retryMutation(id).catch(showStorageFailure)}
            />
            <Button
              size="small"
              variant={isPermanentFailure ? 'primary' : 'secondary'}
              label="Descartar"
              onPress={discardMutation}
            />
          </ButtonRow>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
