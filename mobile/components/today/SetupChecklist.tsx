import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { buildAccountWrite } from '../../lib/account/accountWrites';
import { useSaveMutation } from '../../lib/account/useSaveMutation';
import type { MutationDraft } from '../../lib/sync/syncState';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { CheckMark } from '../ui/CheckMark';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { useSetupSteps } from './useSetupSteps';

function buildDismissalDraft(setupChecklistDismissed: boolean): MutationDraft {
  return { description: 'Primeiros passos', writes: [buildAccountWrite({ setupChecklistDismissed })] };
}

export function SetupChecklist(): ReactElement | null {
  const steps = useSetupSteps();
  const saveMutation = useSaveMutation();
  if (steps.length === 0) return null;

  const dismissChecklist = (): Promise<boolean> =>
    saveMutation(buildDismissalDraft(true), {
      successMessage: 'Primeiros passos escondidos',
      undo: buildDismissalDraft(false),
    });

  return (
    <Section
      title="Primeiros passos"
      trailing={
        <AppText variant="smallButton" color="accent">
          {`${steps.filter((step) => step.isDone).length} de ${steps.length}`}
        </AppText>
      }
    >
      <RowGroup>
        {steps.map(({ title, route, isDone }) => (
          <ListRow
            key={route}
            aria-label={isDone ? `${title}: feito` : title}
            leading={<CheckMark isChecked={isDone} />}
            title={title}
            titleColor={isDone ? 'subtle' : 'text'}
            trailing={isDone ? null : undefined}
            onPress={() => router.navigate(route)}
          />
        ))}
      </RowGroup>
      <Button variant="mutedLink" size="small" label="Esconder os primeiros passos" onPress={dismissChecklist} />
    </Section>
  );
}
