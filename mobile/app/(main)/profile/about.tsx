import { PRIVACY_NOTICE_SECTIONS } from '@freguesia/domain/privacyNotice';
import { buildPrivacyUrl } from '@freguesia/domain/storeUrls';
import type { ReactElement } from 'react';
import { SupportButton } from '../../../components/profile/SupportButton';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { NavigationBar } from '../../../components/ui/NavigationBar';
import { Notice } from '../../../components/ui/Notice';
import { ScreenLayout, ScrollContent } from '../../../components/ui/ScreenLayout';
import { ScreenTitle } from '../../../components/ui/ScreenTitle';
import { Section } from '../../../components/ui/Section';
import { useServices } from '../../../lib/servicesContext';
import { useSharing } from '../../../lib/useSharing';

export default function AboutScreen(): ReactElement {
  const { appVersion, storeBaseUrl } = useServices().settings;
  const { openUrl } = useSharing();
  return (
    <ScreenLayout header={<NavigationBar />}>
      <ScrollContent>
        <ScreenTitle title="Freguesia" subtitle={`Versão ${appVersion}`} />
        <Notice
          tone="accent"
          icon="info"
          message="Aplicativo independente, sem vínculo com as marcas de venda direta."
        />
        <SupportButton />
        <Section title="Aviso de privacidade">
          {PRIVACY_NOTICE_SECTIONS.map(({ title, paragraphs }) => (
            <Card key={title}>
              <AppText variant="bodyStrong" role="heading">
                {title}
              </AppText>
              {paragraphs.map((paragraph) => (
                <AppText key={paragraph} color="muted">
                  {paragraph}
                </AppText>
              ))}
            </Card>
          ))}
        </Section>
        <Button
          variant="link"
          icon="external-link"
          label="Abrir o aviso no navegador"
          onPress={() => openUrl(buildPrivacyUrl(storeBaseUrl))}
        />
      </ScrollContent>
    </ScreenLayout>
  );
}
