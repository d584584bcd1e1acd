import type { ReactElement } from 'react';
import { ExportList } from '../../../components/profile/ExportList';
import { NavigationBar } from '../../../components/ui/NavigationBar';
import { Notice } from '../../../components/ui/Notice';
import { ScreenLayout, ScrollContent } from '../../../components/ui/ScreenLayout';
import { ScreenTitle } from '../../../components/ui/ScreenTitle';

export default function DataExportScreen(): ReactElement {
  return (
    <ScreenLayout header={<NavigationBar />}>
      <ScrollContent>
        <ScreenTitle title="Exportar planilhas" subtitle="Seus dados são seus. Os arquivos abrem no Excel." />
        <ExportList />
        <Notice icon="lock" message="As planilhas têm os dados das suas clientes e o seu lucro. Guarde com cuidado." />
      </ScrollContent>
    </ScreenLayout>
  );
}
