import { MAX_ASSISTANT_REQUESTS_PER_DAY } from '@freguesia/domain/limits';
import type { ReactElement } from 'react';
import { useCurrentSheet } from '../../lib/overlays/sheetContext';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import type { IconName } from '../ui/Icon';
import { Notice } from '../ui/Notice';

interface FailureText {
  icon: IconName;
  title: string;
  message: string;
  canRetry?: boolean;
}

const DEFAULT_FAILURE: FailureText = {
  icon: 'alert-circle',
  title: 'A assistente não respondeu',
  message: 'Nada mudou nos seus dados.',
  canRetry: true,
};

const FAILURES: Record<string, FailureText> = {
  offline: {
    icon: 'cloud-off',
    title: 'Precisa de conexão',
    message: 'A assistente só funciona com internet.',
    canRetry: true,
  },
  assistantLimitReached: {
    icon: 'clock',
    title: 'Por hoje é só',
    message: `Você já usou a assistente ${MAX_ASSISTANT_REQUESTS_PER_DAY} vezes hoje. Amanhã ela volta.`,
  },
  assistantDisabled: { icon: 'zap-off', title: 'Assistente desligada', message: 'Você pode ligar de novo no Perfil.' },
  customerMissing: {
    icon: 'upload-cloud',
    title: 'Só um instante',
    message: 'Essa cliente ainda não foi enviada para a sua conta.',
    canRetry: true,
  },
  noPurchases: {
    icon: 'shopping-bag',
    title: 'Ainda sem compras',
    message: 'Depois da primeira venda, a assistente sugere o próximo produto.',
  },
  noSuggestion: {
    icon: 'grid',
    title: 'Nada novo para sugerir',
    message: 'Adicione produtos ou marcas ao seu catálogo.',
  },
};

interface AssistantFailureProps {
  errorCode: string;
  onRetry(): unknown;
  /** Shows one line, to sit beside a message that stays usable. */
  isInline?: boolean;
}

export function AssistantFailure({ errorCode, onRetry, isInline }: AssistantFailureProps): ReactElement {
  const { closeSheet } = useCurrentSheet();
  const { canRetry, ...text } = FAILURES[errorCode] ?? DEFAULT_FAILURE;
  const retryAction = canRetry ? { label: 'Tentar de novo', onPress: onRetry } : undefined;
  if (isInline)
    return <Notice tone="warning" icon={text.icon} message={`${text.title}. ${text.message}`} action={retryAction} />;
  return (
    <EmptyState {...text} tone={canRetry ? 'warning' : 'neutral'}>
      {retryAction ? <Button {...retryAction} /> : <Button variant="secondary" label="Fechar" onPress={closeSheet} />}
    </EmptyState>
  );
}
