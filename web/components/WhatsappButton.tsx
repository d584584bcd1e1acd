/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { formatGreeting } from '@freguesia/domain/personName';
import { buildWhatsappUrl } from '@freguesia/domain/whatsappUrl';
import type { VNode } from 'preact';
import type { StoreProfile } from '../storeApi';
import { Icon } from './Icon';

interface WhatsappButtonProps {
  profile: StoreProfile;
  label: string;
  /** Follows the greeting in the chat. */
  message: string;
  isPrimary?: boolean;
}

/** Renders nothing when the reseller gave no number. */
export function WhatsappButton({ profile, label, message, isPrimary = false }: WhatsappButtonProps): VNode | null {
  if (!profile.whatsappPhone) return null;
  return (
    <a
      className={isPrimary ? 'button' : 'button secondary'}
      href={buildWhatsappUrl(profile.whatsappPhone, `${formatGreeting(profile.displayName)} ${message}`)}
    >
      <Icon name="message" />
      {label}
    </a>
  );
}
