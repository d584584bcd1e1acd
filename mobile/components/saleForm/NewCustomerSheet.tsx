import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useOtherPhoneOwner } from '../../lib/customers/customerHooks';
import { makeFieldOptional, personNameField, phoneField } from '../../lib/forms/fieldSchemas';
import { useCurrentSheet } from '../../lib/overlays/sheetContext';
import type { DraftCustomer } from '../../lib/saleForm/saleDraft';
import { PhoneOwnerNotice } from '../customers/PhoneOwnerNotice';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { Sheet } from '../ui/Sheet';

const formSchema = z.object({ name: personNameField, phone: makeFieldOptional(phoneField) });

interface NewCustomerSheetProps {
  /** The picker's search text: a name or a phone. */
  query: string;
  onSubmit(customer: DraftCustomer): void;
}

export function NewCustomerSheet({ query, onSubmit }: NewCustomerSheetProps): ReactElement {
  const { closeSheet } = useCurrentSheet();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: /\p{L}/u.test(query) ? { name: query, phone: '' } : { name: '', phone: query },
  });
  const phoneOwner = useOtherPhoneOwner(useWatch({ control, name: 'phone' }));

  function submitCustomer(customer: DraftCustomer): void {
    closeSheet();
    onSubmit(customer);
  }

  return (
    <Sheet title="Nova cliente" subtitle="Ela entra na sua lista ao salvar a venda." hasChanges={formState.isDirty}>
      <FormTextField control={control} name="name" kind="name" label="Nome" />
      <FormTextField control={control} name="phone" kind="phone" label="Telefone (opcional)" />
      {phoneOwner ? (
        <>
          <PhoneOwnerNotice phoneOwner={phoneOwner} />
          <Button label="Usar essa cliente" onPress={() => submitCustomer({ id: phoneOwner.id })} />
          <Button
            variant="secondary"
            label="Cadastrar mesmo assim"
            onPress={handleSubmit((customer) => submitCustomer({ ...customer, sharesPhone: true }))}
          />
        </>
      ) : (
        <Button label="Continuar" onPress={handleSubmit(submitCustomer)} />
      )}
    </Sheet>
  );
}
