import type { ReactElement } from 'react';
import { usePixForm } from '../../lib/pix/usePixForm';
import { PixFields } from '../pix/PixFields';
import { OnboardingStep, type StepNavigation } from './OnboardingStep';

export function PixStep({ onBack, onNext }: StepNavigation): ReactElement {
  const { control, savePixDetails } = usePixForm();
  return (
    <OnboardingStep
      stepNumber={4}
      icon="key"
      title="Receba por Pix"
      description="Cada cobrança já sai com o código pronto. O dinheiro cai direto na sua conta."
      submitButton={{ label: 'Continuar', onPress: () => savePixDetails(onNext) }}
      onBack={onBack}
      onSkip={onNext}
    >
      <PixFields control={control} />
    </OnboardingStep>
  );
}
