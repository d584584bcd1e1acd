import type { ReactElement } from 'react';
import { PixFields } from '../../../components/pix/PixFields';
import { PixTestSheet } from '../../../components/pix/PixTestSheet';
import { Button } from '../../../components/ui/Button';
import { RowGroup } from '../../../components/ui/Card';
import { IconCircle } from '../../../components/ui/IconCircle';
import { ListRow } from '../../../components/ui/ListRow';
import { NavigationBar } from '../../../components/ui/NavigationBar';
import { ScreenLayout, ScrollContent } from '../../../components/ui/ScreenLayout';
import { ScreenTitle } from '../../../components/ui/ScreenTitle';
import { useAccount } from '../../../lib/account/dataHooks';
import { useLeaveGuard } from '../../../lib/forms/useLeaveGuard';
import { navigateBack } from '../../../lib/navigateBack';
import { useSheets } from '../../../lib/overlays/sheetContext';
import { useShowToast } from '../../../lib/overlays/toastContext';
import { getPixDetails } from '../../../lib/pix/pixDetails';
import { usePixForm } from '../../../lib/pix/usePixForm';

export default function PixDetailsScreen(): ReactElement {
  const details = getPixDetails(useAccount());
  const { control, hasChanges, savePixDetails } = usePixForm();
  const { allowLeaving } = useLeaveGuard(hasChanges);
  const { openSheet } = useSheets();
  const showToast = useShowToast();
  const purposeText = details ? 'As cobranças já saem com o código.' : 'Cadastre sua chave para cobrar por Pix.';

  function handleSaved(): void {
    showToast({ message: 'Chave Pix salva' });
    allowLeaving();
    navigateBack();
  }

  return (
    <ScreenLayout
      header={<NavigationBar />}
      footer={<Button label="Salvar chave" onPress={() => savePixDetails(handleSaved)} />}
    >
      <ScrollContent>
        <ScreenTitle title="Chave Pix" subtitle={`${purposeText} O dinheiro cai direto na sua conta.`} />
        <PixFields control={control} />
        {details && !hasChanges && (
          <RowGroup>
            <ListRow
              title="Testar minha chave"
              subtitle="Confira no app do seu banco"
              leading={<IconCircle icon="check-circle" tone="accent" />}
              onPress={() => openSheet(<PixTestSheet details={details} />)}
            />
          </RowGroup>
        )}
      </ScrollContent>
    </ScreenLayout>
  );
}
