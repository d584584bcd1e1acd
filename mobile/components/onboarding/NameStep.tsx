import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { displayNameField } from '../../lib/pix/pixFormSchema';
import { FormTextField } from '../ui/FormTextField';
import { OnboardingStep } from './OnboardingStep';

const formSchema = z.object({ displayName: displayNameField });

interface NameStepProps {
  displayName: string;
  onBack(): void;
  onNext(displayName: string): void;
}

export function NameStep({ displayName, onBack, onNext }: NameStepProps): ReactElement {
  const { control, handleSubmit } = useForm({ resolver: zodResolver(formSchema), defaultValues: { displayName } });
  const submitName = handleSubmit((values) => onNext(values.displayName));
  return (
    <OnboardingStep
      stepNumber={1}
      icon="smile"
      title="Como você se chama?"
      description="É o nome que as clientes veem na sua loja e nas cobranças."
      submitButton={{ label: 'Continuar', onPress: submitName }}
      onBack={onBack}
    >
      <FormTextField
        control={control}
        name="displayName"
        kind="name"
        label="Seu nome"
        autoComplete="name"
        autoFocus
        onSubmitEditing={submitName}
      />
    </OnboardingStep>
  );
}
