import { useState, type ReactElement } from 'react';
import { ExportList } from '../../../components/profile/ExportList';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { NavigationBar } from '../../../components/ui/NavigationBar';
import { Notice } from '../../../components/ui/Notice';
import { ScreenLayout, ScrollContent } from '../../../components/ui/ScreenLayout';
import { ScreenTitle } from '../../../components/ui/ScreenTitle';
import { Section } from '../../../components/ui/Section';
import { useRequireConnection } from '../../../lib/account/syncHooks';
import { describeCallableError } from '../../../lib/callableMessages';
import { useServices } from '../../../lib/servicesContext';
import { useSession } from '../../../lib/session/sessionContext';

export default function AccountDeletionScreen(): ReactElement {
  const { callFunction, device } = useServices();
  const { signOut } = useSession();
  const requireConnection = useRequireConnection();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function deleteAccount(): Promise<void> {
    if (!requireConnection()) return;
    const isConfirmed = await device.requestConfirmation({
      title: 'Excluir a conta para sempre?',
      message: 'Suas clientes, suas vendas e o que você tem a receber serão apagados. Não dá para desfazer.',
      confirmLabel: 'Excluir tudo',
      isDestructive: true,
    });
    if (!isConfirmed) return;

    try {
      await callFunction('deleteAccount', {});
      await signOut('accountDeleted');
    } catch (error) {
      setErrorMessage(describeCallableError(error));
    }
  }

  return (
    <ScreenLayout
      header={<NavigationBar />}
      footer={
        <>
          {errorMessage ? <Notice tone="warning" icon="alert-circle" message={errorMessage} /> : null}
          <Button variant="danger" icon="trash-2" label="Excluir minha conta" onPress={deleteAccount} />
        </>
      }
    >
      <ScrollContent>
        <ScreenTitle title="Excluir conta" />
        <AppText color="muted">
          Apagamos suas clientes, vendas, parcelas, pedidos, produtos e fotos, em todos os seus celulares. Sua loja sai
          do ar, e o link dela não pode ser usado de novo.
        </AppText>
        <Notice tone="danger" icon="alert-triangle" message="Depois de excluir, não dá para recuperar nada." />
        <Section title="Antes, guarde uma cópia">
          <ExportList />
        </Section>
      </ScrollContent>
    </ScreenLayout>
  );
}
