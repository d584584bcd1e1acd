/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { buildStoreUrl } from '@freguesia/domain/storeUrls';
import { formatGreeting, getInitials } from '@freguesia/domain/personName';
import { buildWhatsappUrl } from '@freguesia/domain/whatsappUrl';
import type { VNode } from 'preact';
import { formatStoreTitle, getResellerName } from '../resellerName';
import type { StoreProfile } from '../storeApi';
import { buildCartPath } from '../storePaths';
import { Icon } from './Icon';
import type { StoreProps } from './storeProps';

export function StoreHeader({ profile }: { profile: StoreProfile }): VNode {
  const { displayName, whatsappPhone } = profile;
  return (
    <header className="store-header">
      <div className="avatar" aria-hidden="true">
        {getInitials(displayName) || <Icon name="bag" />}
      </div>
      <h1>
        <span className="eyebrow">Loja de </span>
        <span className="store-name">{displayName}</span>
      </h1>
      {whatsappPhone && (
        <a
          className="icon-button filled"
          href={buildWhatsappUrl(whatsappPhone, `${formatGreeting(displayName)} Vim pela sua loja.`)}
          aria-label={`Falar com ${getResellerName(profile)} no WhatsApp`}
        >
          <Icon name="message" />
        </a>
      )}
    </header>
  );
}

export function NavigationHeader({ site, profile, hasCartLink }: StoreProps & { hasCartLink: boolean }): VNode {
  return (
    <header className="navigation-header">
      <a
        id="back-link"
        className="icon-button"
        href={buildStoreUrl(site.basePath, profile.storeSlug)}
        aria-label="Voltar para a loja"
      >
        <Icon name="back" />
      </a>
      <p>{formatStoreTitle(profile)}</p>
      {hasCartLink && (
        <a className="icon-button cart-link" href={buildCartPath(site.basePath, profile.storeSlug)}>
          <Icon name="bag" />
          <span className="visually-hidden">Carrinho </span>
          <span className="count-badge" data-cart-text="badge" data-cart-state="filled" hidden />
        </a>
      )}
    </header>
  );
}
