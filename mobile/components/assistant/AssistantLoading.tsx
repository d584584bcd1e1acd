import type { ReactElement } from 'react';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Skeleton } from '../ui/Skeleton';

export function AssistantLoading(): ReactElement {
  return (
    <>
      <Card>
        <Skeleton height={16} />
        <Skeleton height={16} width="92%" />
        <Skeleton height={16} />
        <Skeleton height={16} width="60%" />
      </Card>
      <Notice tone="accent" icon="zap" message="A assistente está escrevendo…" />
    </>
  );
}
