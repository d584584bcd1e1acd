import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { routes } from '../../lib/routes';
import { RowGroup } from '../ui/Card';
import { IconCircle } from '../ui/IconCircle';
import { ListRow } from '../ui/ListRow';

/** Keeps the upcoming and snoozed reminders reachable when none is due. */
export function RepurchaseListLink(): ReactElement {
  return (
    <RowGroup>
      <ListRow
        leading={<IconCircle icon="repeat" />}
        title="Hora de repor"
        subtitle="Veja as próximas e as adiadas"
        onPress={() => router.navigate(routes.repurchase)}
      />
    </RowGroup>
  );
}
