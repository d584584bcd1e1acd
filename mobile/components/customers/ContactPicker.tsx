import { formatCount } from '@freguesia/domain/text';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { groupByInitial } from '../../lib/customers/customerList';
import { filterByQuery } from '../../lib/customers/customerSearch';
import type { AddressBook } from '../../lib/customers/useAddressBook';
import type { ContactSelection } from '../../lib/customers/useContactSelection';
import { sizes, spacing } from '../../lib/theme';
import { SyncBanner } from '../sync/SyncBanner';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { NoResultsState } from '../ui/EmptyState';
import { GroupedList } from '../ui/GroupedList';
import { Notice } from '../ui/Notice';
import { ScreenTitle } from '../ui/ScreenTitle';
import { SearchField } from '../ui/SearchField';
import { AddressBookEmptyState } from './AddressBookEmptyState';
import { ContactRow } from './ContactRow';

interface ContactPickerProps {
  addressBook: AddressBook;
  selection: ContactSelection;
}

/** The searchable address book. "Marcar todos" applies to the current search results. */
export function ContactPicker({ addressBook, selection }: ContactPickerProps): ReactElement {
  const { status, candidates } = addressBook;
  const [query, setQuery] = useState('');
  const matches = useMemo(() => filterByQuery(candidates, query), [candidates, query]);
  const groups = useMemo(() => groupByInitial(matches), [matches]);
  const selectableMatches = matches.filter((candidate) => !selection.isCustomer(candidate));
  const areAllSelected = selectableMatches.every(selection.isSelected);

  const header = (
    <>
      <ScreenTitle title="Trazer da agenda" subtitle="Só guardamos os contatos que você marcar." />
      <SyncBanner />
      {status === 'limited' && (
        <Notice
          tone="warning"
          icon="lock"
          message="Você liberou só parte da agenda."
          action={{ label: 'Liberar mais', onPress: addressBook.extendLimitedAccess }}
        />
      )}
      {candidates.length > 0 && <SearchField placeholder="Nome ou telefone" value={query} onChangeText={setQuery} />}
      {matches.length > 0 && (
        <View style={styles.toolbar}>
          <AppText variant="caption" color="muted">
            {formatCount(matches.length, 'contato', 'contatos')}
          </AppText>
          {selectableMatches.length > 0 && (
            <Button
              variant="link"
              size="small"
              label={areAllSelected ? 'Desmarcar todos' : 'Marcar todos'}
              onPress={() => selection.setSelected(selectableMatches, !areAllSelected)}
            />
          )}
        </View>
      )}
    </>
  );

  return (
    <GroupedList
      header={header}
      groups={groups}
      getKey={(candidate) => candidate.contactId}
      renderRow={(candidate) => <ContactRow candidate={candidate} selection={selection} />}
      emptyState={candidates.length > 0 ? <NoResultsState /> : <AddressBookEmptyState addressBook={addressBook} />}
    />
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.touchTarget,
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
    paddingHorizontal: 2,
  },
});
