import type { ReactElement } from 'react';
import { Notice } from './Notice';
import type { PressHandler } from './Touchable';

/** A failed request, shown beside the form that it keeps. */
export function RetryNotice({ message, onRetry }: { message: string; onRetry: PressHandler }): ReactElement {
  return (
    <Notice
      tone="danger"
      icon="alert-circle"
      message={message}
      action={{ label: 'Tentar de novo', onPress: onRetry }}
    />
  );
}
