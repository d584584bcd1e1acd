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
  message = 'Não está mais na sua conta, ou o link veio incompleto.',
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
