/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { MAX_PRODUCT_NAME_LENGTH } from '@freguesia/domain/limits';
import { buildStoreUrl } from '@freguesia/domain/storeUrls';
import type { VNode } from 'preact';
import type { ProductResults } from '../storeApi';
import { buildQueryPath, QUERY_PARAMETERS } from '../storePaths';
import { Icon } from './Icon';
import type { StoreProps } from './storeProps';

export function ProductFilters({ site, profile, results }: StoreProps & { results: ProductResults }): VNode {
  const { query, categories } = results;
  return (
    <div className="filters">
      <form id="search-form" className="search" role="search" action={buildStoreUrl(site.basePath, profile.storeSlug)}>
        <Icon name="search" />
        <input
          type="search"
          name={QUERY_PARAMETERS.searchText}
          value={query.searchText}
          maxLength={MAX_PRODUCT_NAME_LENGTH}
          placeholder="Buscar na loja"
          aria-label="Buscar na loja"
          autoComplete="off"
        />
      </form>
      <nav id="categories" className="chips" aria-label="Categorias" hidden={categories.length === 0}>
        {[null, ...categories].map((category) => (
          <a
            key={category}
            href={buildQueryPath(site.basePath, profile.storeSlug, { searchText: '', category, pageNumber: 1 })}
            aria-current={category === query.category ? 'true' : undefined}
          >
            {category ?? 'Tudo'}
          </a>
        ))}
      </nav>
    </div>
  );
}
