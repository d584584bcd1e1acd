import type { ReactElement } from 'react';
import { navigateBack } from '../../lib/navigateBack';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { NavigationBar } from './NavigationBar';
import { ScreenLayout, ScrollContent } from './ScreenLayout';

interface NotFoundScreenProps {
  title: string;
  message?: string;
}

export function NotFoundScreen({
  title,
  message = 'Esse registro foi excluído ou o link está errado.',
}: NotFoundScreenProps): ReactElement {
  return (
    <ScreenLayout header={<NavigationBar />}>
      <ScrollContent isCentered>
        <EmptyState icon="help-circle" tone="neutral" title={title} message={message}>
          <Button label="Voltar" variant="secondary" onPress={navigateBack} />
        </EmptyState>
      </ScrollContent>
    </ScreenLayout>
  );
}
