/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { ComponentChildren, VNode } from 'preact';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  headingTag?: 'h1' | 'h2';
  /** The next actions. */
  children?: ComponentChildren;
}

export function EmptyState({ icon, title, message, headingTag: Heading = 'h2', children }: EmptyStateProps): VNode {
  return (
    <div className="state">
      <div className="state-icon">
        <Icon name={icon} />
      </div>
      <Heading>{title}</Heading>
      <p>{message}</p>
      {children}
    </div>
  );
}
