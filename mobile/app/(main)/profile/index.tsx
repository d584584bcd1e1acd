import type { ReactElement } from 'react';
import { AlertPermissionBanner } from '../../../components/alerts/AlertPermissionBanner';
import { AlertSettings } from '../../../components/alerts/AlertSettings';
import { AssistantSettings } from '../../../components/assistant/AssistantSettings';
import { AccountIdentity } from '../../../components/profile/AccountIdentity';
import { AccountSettings } from '../../../components/profile/AccountSettings';
import { BusinessSettings } from '../../../components/profile/BusinessSettings';
import { StoreCard } from '../../../components/profile/StoreCard';
import { SyncBanner } from '../../../components/sync/SyncBanner';
import { NavigationBar } from '../../../components/ui/NavigationBar';
import { ScreenLayout, ScrollContent } from '../../../components/ui/ScreenLayout';
import { Section } from '../../../components/ui/Section';

export default function ProfileScreen(): ReactElement {
  return (
    <ScreenLayout header={<NavigationBar title="Perfil" />}>
      <ScrollContent>
        <AccountIdentity />
        <SyncBanner />
        <AlertPermissionBanner />
        <StoreCard />
        <BusinessSettings />
        <Section title="Assistente">
          <AssistantSettings />
        </Section>
        <Section title="Avisos às 9h">
          <AlertSettings />
        </Section>
        <Section title="Sua conta">
          <AccountSettings />
        </Section>
      </ScrollContent>
    </ScreenLayout>
  );
}
