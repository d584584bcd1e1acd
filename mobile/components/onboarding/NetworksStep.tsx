import type { ReactElement } from 'react';
import { buildAccountWrite } from '../../lib/account/accountWrites';
import { useSaveMutation } from '../../lib/account/useSaveMutation';
import { NetworkList } from '../networks/NetworkList';
import { Notice } from '../ui/Notice';
import { OnboardingStep, type StepNavigation } from './OnboardingStep';

export function NetworksStep({ onBack }: Pick<StepNavigation, 'onBack'>): ReactElement {
  const saveMutation = useSaveMutation();

  function completeOnboarding(): Promise<boolean> {
    return saveMutation({
      description: 'Concluir o cadastro',
      writes: [buildAccountWrite({ onboardingCompleted: true })],
    });
  }

  return (
    <OnboardingStep
      stepNumber={5}
      icon="percent"
      title="Suas marcas"
      description="Escolha as que você revende. O catálogo vem pronto, com foto e preço."
      submitButton={{ label: 'Começar', onPress: completeOnboarding }}
      onBack={onBack}
    >
      <NetworkList />
      <Notice icon="info" message="Não achou a sua? Depois você cadastra qualquer produto em Meus produtos." />
    </OnboardingStep>
  );
}
