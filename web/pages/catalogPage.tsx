/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { formatMoney } from '@freguesia/domain/money';
import { buildStoreUrl } from '@freguesia/domain/storeUrls';
import { formatCount } from '@freguesia/domain/text';
import type { VNode } from 'preact';
import { CartBar, SideCart } from '../components/CartParts';
import { EmptyState } from '../components/EmptyState';
import { Footer } from '../components/Footer';
import { StoreHeader } from '../components/Headers';
import { Pagination } from '../components/Pagination';
import { ProductFilters } from '../components/ProductFilters';
import { ProductGrid } from '../components/ProductGrid';
import type { StoreProps } from '../components/storeProps';
import { WhatsappButton } from '../components/WhatsappButton';
import { formatStoreTitle, getResellerName } from '../resellerName';
import type { ProductResults } from '../storeApi';
import { renderDocument } from './renderDocument';

/** Describes the whole store, whatever the query. */
export interface StoreSummary {
  productCount: number;
  lowestPriceCents: number;
  coverPhotoUrl: string | null;
}

interface CatalogPageProps extends StoreProps {
  results: ProductResults;
  summary: StoreSummary;
}

export function renderCatalogPage({ site, profile, results, summary }: CatalogPageProps): string {
  const title = formatStoreTitle(profile);
  const productCountText = formatCount(summary.productCount, 'produto', 'produtos');
  const preview = {
    url: buildStoreUrl(site.baseUrl, profile.storeSlug),
    title,
    description: `${productCountText} a partir de ${formatMoney(summary.lowestPriceCents)}. Escolha e envie seu pedido.`,
    imageUrl: summary.coverPhotoUrl,
  };
  return renderDocument(
    { site, title, preview, script: { name: 'catalogPage', storeSlug: profile.storeSlug } },
    <div className="page with-side-cart">
      <div className="catalog">
        <StoreHeader profile={profile} />
        <main>
          <ProductFilters site={site} profile={profile} results={results} />
          <p id="result-count" className="visually-hidden" role="status">
            {formatCount(results.matchCount, 'produto encontrado', 'produtos encontrados')}
          </p>
          <div id="results">
            {results.matchCount === 0 ? (
              <NoResults site={site} profile={profile} searchText={results.query.searchText} />
            ) : (
              <ProductGrid site={site} profile={profile} products={results.products} eagerPhotoCount={4} />
            )}
            {results.pageCount > 1 && <Pagination site={site} profile={profile} results={results} />}
          </div>
        </main>
        <Footer site={site} />
      </div>
      <SideCart site={site} profile={profile} />
      <CartBar site={site} profile={profile} />
    </div>,
  );
}

export function renderEmptyStorePage({ site, profile }: StoreProps): string {
  const title = formatStoreTitle(profile);
  const message = `${getResellerName(profile)} ainda está escolhendo os produtos. Volte em breve!`;
  const preview = { url: buildStoreUrl(site.baseUrl, profile.storeSlug), title, description: message, imageUrl: null };
  return renderDocument(
    { site, title, preview },
    <div className="page narrow">
      <StoreHeader profile={profile} />
      <main className="centered">
        <EmptyState icon="bag" title="Novidades a caminho" message={message}>
          <WhatsappButton profile={profile} label="Pedir pelo WhatsApp" message="Quero ver seus produtos." isPrimary />
        </EmptyState>
      </main>
      <Footer site={site} />
    </div>,
  );
}

function NoResults({ site, profile, searchText }: StoreProps & { searchText: string }): VNode {
  return (
    <EmptyState
      icon="search"
      title="Nenhum produto encontrado"
      message={`Não achamos “${searchText}” por aqui. Tente outra palavra.`}
    >
      <a className="button" href={buildStoreUrl(site.basePath, profile.storeSlug)}>
        Ver todos os produtos
      </a>
      <WhatsappButton profile={profile} label="Perguntar no WhatsApp" message={`Você tem ${searchText}?`} />
    </EmptyState>
  );
}
