import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import {
  createCustomerFormSchema,
  type CustomerDetails,
  type CustomerFormValues,
} from '../../lib/customers/customerFormSchema';
import { useOtherPhoneOwner } from '../../lib/customers/customerHooks';
import { useLeaveGuard } from '../../lib/forms/useLeaveGuard';
import { routes } from '../../lib/routes';
import { useToday } from '../../lib/useToday';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { NavigationBar } from '../ui/NavigationBar';
import { ScreenLayout, ScrollContent } from '../ui/ScreenLayout';
import { ScreenTitle } from '../ui/ScreenTitle';
import { BirthdayFields } from './BirthdayFields';
import { PhoneOwnerNotice } from './PhoneOwnerNotice';

interface CustomerFormProps {
  title: string;
  customerId: string;
  defaultValues: CustomerFormValues;
  focusedField?: 'name' | 'phone';
  /** A link at the end of the navigation bar. */
  barAction?: ReactNode;
  /** Resolves to whether `details` were saved. */
  onSave(details: CustomerDetails): Promise<boolean>;
  onSaved(): void;
}

export function CustomerForm({
  title,
  customerId,
  defaultValues,
  focusedField,
  barAction,
  onSave,
  onSaved,
}: CustomerFormProps): ReactElement {
  const today = useToday();
  const schema = useMemo(() => createCustomerFormSchema(today), [today]);
  const { control, formState, handleSubmit, setFocus } = useForm({ resolver: zodResolver(schema), defaultValues });
  const { allowLeaving } = useLeaveGuard(formState.isDirty);
  const phoneOwner = useOtherPhoneOwner(useWatch({ control, name: 'phone' }), customerId);

  async function saveDetails(details: CustomerDetails): Promise<void> {
    if (!(await onSave(details))) return;
    allowLeaving();
    onSaved();
  }

  return (
    <ScreenLayout
      header={<NavigationBar trailing={barAction} />}
      footer={
        <Button
          label={phoneOwner ? 'Salvar mesmo assim' : 'Salvar cliente'}
          variant={phoneOwner ? 'secondary' : 'primary'}
          onPress={handleSubmit(saveDetails)}
        />
      }
    >
      <ScrollContent>
        <ScreenTitle title={title} subtitle="Só o nome é obrigatório." />
        <FormTextField
          control={control}
          name="name"
          kind="name"
          label="Nome"
          autoFocus={focusedField === 'name'}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('phone')}
        />
        <FormTextField
          control={control}
          name="phone"
          kind="phone"
          label="Telefone"
          autoFocus={focusedField === 'phone'}
        />
        {phoneOwner && (
          <PhoneOwnerNotice
            phoneOwner={phoneOwner}
            action={{ label: 'Abrir cadastro', onPress: () => router.navigate(routes.customer(phoneOwner.id)) }}
          />
        )}
        <Controller
          control={control}
          name="birthday"
          render={({ field, fieldState }) => (
            <BirthdayFields value={field.value} error={fieldState.error?.message} onChange={field.onChange} />
          )}
        />
        <FormTextField
          control={control}
          name="notes"
          label="Anotações"
          multiline
          placeholder="Tipo de pele, perfume preferido, dia em que recebe…"
          hint="Só você vê."
        />
      </ScrollContent>
    </ScreenLayout>
  );
}
