/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { buildStoreUrl } from '@freguesia/domain/storeUrls';
import { EmptyState } from '../components/EmptyState';
import { Footer } from '../components/Footer';
import { NavigationHeader } from '../components/Headers';
import type { StoreProps } from '../components/storeProps';
import { WhatsappButton } from '../components/WhatsappButton';
import { formatStoreTitle } from '../resellerName';
import type { Site } from '../site';
import { renderDocument } from './renderDocument';

const SITE_ERRORS = {
  storeNotFound: {
    icon: 'search',
    title: 'Loja não encontrada',
    message: 'Confira o endereço ou peça o link de novo para quem enviou.',
  },
  storeUnavailable: {
    icon: 'bag',
    title: 'Loja indisponível',
    message: 'Esta loja não está recebendo pedidos. Fale com quem enviou o link.',
  },
  pageNotFound: {
    icon: 'search',
    title: 'Página não encontrada',
    message: 'Confira o endereço ou peça o link de novo para quem enviou.',
  },
  internal: {
    icon: 'alert',
    title: 'Não deu para abrir a loja',
    message: 'O problema foi do nosso lado. Seu carrinho continua guardado.',
  },
} as const;

const MISSING_RECORDS = {
  product: {
    title: 'Este produto saiu da loja',
    message: 'Ele não está mais à venda aqui. Veja o que tem na loja hoje.',
  },
  order: { title: 'Pedido não encontrado', message: 'Este pedido foi apagado, ou o link está incompleto.' },
};

export function renderErrorPage(site: Site, errorCode: keyof typeof SITE_ERRORS): string {
  const content = SITE_ERRORS[errorCode];
  return renderDocument(
    { site, title: `${content.title} · Freguesia` },
    <div className="page narrow">
      <header className="wordmark">Freguesia</header>
      <main className="centered">
        <EmptyState {...content} headingTag="h1">
          {errorCode === 'internal' && (
            <a className="button" href="?">
              Tentar de novo
            </a>
          )}
        </EmptyState>
      </main>
    </div>,
  );
}

export function renderMissingRecordPage(
  { site, profile }: StoreProps,
  recordKind: keyof typeof MISSING_RECORDS,
): string {
  const content = MISSING_RECORDS[recordKind];
  return renderDocument(
    { site, title: `${content.title} · ${formatStoreTitle(profile)}` },
    <div className="page narrow">
      <NavigationHeader site={site} profile={profile} hasCartLink={false} />
      <main className="centered">
        <EmptyState {...content} icon="bag" headingTag="h1">
          <a className="button" href={buildStoreUrl(site.basePath, profile.storeSlug)}>
            Ver produtos
          </a>
          <WhatsappButton
            profile={profile}
            label="Perguntar no WhatsApp"
            message="Vim pela sua loja e tenho uma dúvida."
          />
        </EmptyState>
      </main>
      <Footer site={site} />
    </div>,
  );
}
