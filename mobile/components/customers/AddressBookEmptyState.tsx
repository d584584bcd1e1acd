import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AddressBook } from '../../lib/customers/useAddressBook';
import { routes } from '../../lib/routes';
import { radii, sizes, spacing } from '../../lib/theme';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Skeleton } from '../ui/Skeleton';

/** Says why there is no contact to list, and what to do next. */
export function AddressBookEmptyState({ addressBook }: { addressBook: AddressBook }): ReactElement {
  const formButton = (
    <Button variant="secondary" label="Cadastrar sem a agenda" onPress={() => router.replace(routes.newCustomer)} />
  );

  switch (addressBook.status) {
    case 'loading':
      return (
        <View accessible role="progressbar" aria-label="Abrindo a agenda" style={styles.skeleton}>
          <Skeleton height={sizes.input} radius={radii.pill} />
          <Skeleton height={3 * sizes.row} />
          <Skeleton height={2 * sizes.row} />
        </View>
      );
    case 'denied':
      return (
        <EmptyState
          icon="lock"
          tone="warning"
          title="Sem acesso à agenda"
          message="Libere os contatos para o Freguesia nos ajustes do celular e volte aqui."
        >
          <Button label="Abrir ajustes" onPress={addressBook.openSettings} />
          {formButton}
        </EmptyState>
      );
    case 'failed':
      return (
        <EmptyState
          icon="alert-circle"
          tone="danger"
          title="A agenda não abriu"
          message="Não foi possível ler seus contatos agora."
        >
          <Button label="Tentar de novo" onPress={addressBook.reloadContacts} />
          {formButton}
        </EmptyState>
      );
    case 'granted':
    case 'limited':
      return (
        <EmptyState icon="book" tone="neutral" title="Nenhum contato" message="Não encontramos ninguém para trazer.">
          {formButton}
        </EmptyState>
      );
  }
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.md } });
