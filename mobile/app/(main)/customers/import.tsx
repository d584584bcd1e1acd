import { formatCount } from '@freguesia/domain/text';
import type { ReactElement } from 'react';
import { ContactPicker } from '../../../components/customers/ContactPicker';
import { ImportProgressScreen } from '../../../components/customers/ImportProgressScreen';
import { ImportSummaryScreen } from '../../../components/customers/ImportSummaryScreen';
import { Button } from '../../../components/ui/Button';
import { NavigationBar } from '../../../components/ui/NavigationBar';
import { Notice } from '../../../components/ui/Notice';
import { ScreenLayout } from '../../../components/ui/ScreenLayout';
import { useAddressBook } from '../../../lib/customers/useAddressBook';
import { useContactImport } from '../../../lib/customers/useContactImport';
import { useContactSelection } from '../../../lib/customers/useContactSelection';
import { useLeaveGuard } from '../../../lib/forms/useLeaveGuard';

export default function ContactImportScreen(): ReactElement {
  const addressBook = useAddressBook();
  const selection = useContactSelection(addressBook.candidates);
  const { importState, importContacts } = useContactImport();
  const selectedCount = selection.selectedCandidates.length;
  useLeaveGuard(selectedCount > 0 && importState.status !== 'done');

  if (importState.status === 'saving') return <ImportProgressScreen {...importState} />;
  if (importState.status === 'done') return <ImportSummaryScreen {...importState} />;

  const footer = (
    <>
      {importState.status === 'failed' && <Notice tone="danger" icon="alert-circle" message={importState.message} />}
      <Button
        label={
          selectedCount > 0 ? `Trazer ${formatCount(selectedCount, 'contato', 'contatos')}` : 'Marque quem é cliente'
        }
        disabled={selectedCount === 0}
        onPress={() => importContacts(selection.selectedCandidates)}
      />
    </>
  );

  return (
    <ScreenLayout header={<NavigationBar />} footer={addressBook.candidates.length > 0 && footer}>
      <ContactPicker addressBook={addressBook} selection={selection} />
    </ScreenLayout>
  );
}
