import { parsePhone } from '@freguesia/domain/phone';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useSyncState } from '../../lib/account/syncHooks';
import { makeFieldOptional, personNameField, phoneField } from '../../lib/forms/fieldSchemas';
import { useCurrentSheet } from '../../lib/overlays/sheetContext';
import type { DraftCustomer } from '../../lib/saleForm/saleDraft';
import { findCustomerByPhone } from '../../lib/selectors/customerSelectors';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { Notice } from '../ui/Notice';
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
  const phone = parsePhone(useWatch({ control, name: 'phone' }));
  const phoneOwner = useSyncState(({ collections }) =>
    'value' in phone ? findCustomerByPhone(collections, phone.value) : null,
  );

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
          <Notice tone="warning" icon="user-check" message={`Esse telefone já é de ${phoneOwner.name}.`} />
          <Button label="Usar essa cliente" onPress={() => submitCustomer({ id: phoneOwner.id })} />
        </>
      ) : (
        <Button label="Continuar" onPress={handleSubmit(submitCustomer)} />
      )}
    </Sheet>
  );
}
