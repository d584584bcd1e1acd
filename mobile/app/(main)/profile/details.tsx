import { formatPhone } from '@freguesia/domain/phone';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../../components/ui/Button';
import { FormTextField } from '../../../components/ui/FormTextField';
import { NavigationBar } from '../../../components/ui/NavigationBar';
import { ScreenLayout, ScrollContent } from '../../../components/ui/ScreenLayout';
import { ScreenTitle } from '../../../components/ui/ScreenTitle';
import { buildAccountWrite } from '../../../lib/account/accountWrites';
import { useAccount } from '../../../lib/account/dataHooks';
import { useSaveMutation } from '../../../lib/account/useSaveMutation';
import { makeFieldOptional, phoneField } from '../../../lib/forms/fieldSchemas';
import { useLeaveGuard } from '../../../lib/forms/useLeaveGuard';
import { navigateBack } from '../../../lib/navigateBack';
import { displayNameField } from '../../../lib/pix/pixFormSchema';
import { useServices } from '../../../lib/servicesContext';

const TITLE = 'Nome e WhatsApp';
const formSchema = z.object({ displayName: displayNameField, whatsappPhone: makeFieldOptional(phoneField) });

export default function AccountDetailsScreen(): ReactElement {
  const { displayName, whatsappPhone } = useAccount();
  const { createId } = useServices();
  const saveMutation = useSaveMutation();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName, whatsappPhone: formatPhone(whatsappPhone ?? '') },
  });
  const { allowLeaving } = useLeaveGuard(formState.isDirty);

  const saveDetails = handleSubmit(async (fields) => {
    const mutation = { description: TITLE, writes: [buildAccountWrite({ ...fields, storeVersion: createId() })] };
    if (!(await saveMutation(mutation, { successMessage: 'Dados salvos' }))) return;
    allowLeaving();
    navigateBack();
  });

  return (
    <ScreenLayout header={<NavigationBar />} footer={<Button label="Salvar" onPress={saveDetails} />}>
      <ScrollContent>
        <ScreenTitle title={TITLE} subtitle="É o que as clientes veem na sua loja." />
        <FormTextField
          control={control}
          name="displayName"
          kind="name"
          label="Seu nome"
          autoComplete="name"
          hint="Ele também vai nas cobranças por Pix."
        />
        <FormTextField
          control={control}
          name="whatsappPhone"
          kind="phone"
          label="Seu WhatsApp (opcional)"
          autoComplete="tel"
        />
      </ScrollContent>
    </ScreenLayout>
  );
}
