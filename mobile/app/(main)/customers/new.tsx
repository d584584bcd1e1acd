import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { CustomerForm } from '../../../components/customers/CustomerForm';
import { Button } from '../../../components/ui/Button';
import { useSaveMutation } from '../../../lib/account/useSaveMutation';
import { buildNewFormValues, type CustomerDetails } from '../../../lib/customers/customerFormSchema';
import { buildCreateCustomerMutation } from '../../../lib/customers/customerMutations';
import { routes } from '../../../lib/routes';
import { useServices } from '../../../lib/servicesContext';

export default function NewCustomerScreen(): ReactElement {
  const { query = '' } = useLocalSearchParams<{ query?: string }>();
  const { clock, createId } = useServices();
  const [customerId] = useState(createId);
  const saveMutation = useSaveMutation();

  function saveCustomer(details: CustomerDetails): Promise<boolean> {
    const customer = { ...details, id: customerId, createdAt: clock.now() };
    return saveMutation(buildCreateCustomerMutation(customer), { successMessage: 'Cliente cadastrada' });
  }

  return (
    <CustomerForm
      title="Nova cliente"
      customerId={customerId}
      defaultValues={buildNewFormValues(query)}
      focusedField="name"
      barAction={
        <Button
          variant="link"
          icon="download"
          label="Trazer da agenda"
          onPress={() => router.replace(routes.contactImport)}
        />
      }
      onSave={saveCustomer}
      onSaved={() => router.replace(routes.customer(customerId))}
    />
  );
}
