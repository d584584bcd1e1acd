import { formatPhone } from '@freguesia/domain/phone';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { buildAccountWrite } from '../../lib/account/accountWrites';
import { useAccount } from '../../lib/account/dataHooks';
import { useSaveMutation } from '../../lib/account/useSaveMutation';
import { makeFieldOptional, phoneField } from '../../lib/forms/fieldSchemas';
import { FormTextField } from '../ui/FormTextField';
import { OnboardingStep, type StepNavigation } from './OnboardingStep';

const formSchema = z.object({ whatsappPhone: makeFieldOptional(phoneField) });

export function WhatsappStep({ onNext }: Pick<StepNavigation, 'onNext'>): ReactElement {
  const { whatsappPhone } = useAccount();
  const saveMutation = useSaveMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { whatsappPhone: formatPhone(whatsappPhone ?? '') },
  });

  const savePhone = handleSubmit(async (fields) => {
    if (await saveMutation({ description: 'Número do WhatsApp', writes: [buildAccountWrite(fields)] })) onNext();
  });

  return (
    <OnboardingStep
      stepNumber={3}
      icon="message-circle"
      title="Seu WhatsApp"
      description="Ele vira um botão na sua loja, para a cliente falar com você."
      submitButton={{ label: 'Continuar', onPress: savePhone }}
      onSkip={onNext}
    >
      <FormTextField
        control={control}
        name="whatsappPhone"
        kind="phone"
        label="Número com DDD (opcional)"
        autoComplete="tel"
      />
    </OnboardingStep>
  );
}
