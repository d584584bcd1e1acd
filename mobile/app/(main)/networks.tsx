import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { NetworkList } from '../../components/networks/NetworkList';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { RowGroup } from '../../components/ui/Card';
import { IconCircle } from '../../components/ui/IconCircle';
import { ListRow } from '../../components/ui/ListRow';
import { NavigationBar } from '../../components/ui/NavigationBar';
import { ScreenLayout, ScrollContent } from '../../components/ui/ScreenLayout';
import { ScreenTitle } from '../../components/ui/ScreenTitle';
import { Section } from '../../components/ui/Section';
import { routes } from '../../lib/routes';

export default function NetworksScreen(): ReactElement {
  return (
    <ScreenLayout header={<NavigationBar />}>
      <ScrollContent>
        <ScreenTitle title="Marcas e descontos" subtitle="Com o seu desconto, calculamos o lucro de cada venda." />
        <SyncBanner />
        <NetworkList />
        <Section title="Sua marca não está aqui?">
          <RowGroup>
            <ListRow
              title="Cadastrar um produto meu"
              subtitle="De qualquer marca ou feito à mão"
              leading={<IconCircle icon="plus" tone="accent" />}
              onPress={() => router.navigate(routes.newProduct)}
            />
          </RowGroup>
        </Section>
      </ScrollContent>
    </ScreenLayout>
  );
}
