/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { VNode } from 'preact';
import type { ProductResults } from '../storeApi';
import { buildQueryPath } from '../storePaths';
import { Icon } from './Icon';
import type { StoreProps } from './storeProps';

export function Pagination({ site, profile, results }: StoreProps & { results: ProductResults }): VNode {
  const { query, pageCount } = results;
  const buildPagePath = (pageNumber: number): string =>
    buildQueryPath(site.basePath, profile.storeSlug, { ...query, pageNumber });
  return (
    <nav className="pagination" aria-label="Páginas">
      {query.pageNumber > 1 && (
        <a
          className="button secondary"
          rel="prev"
          href={buildPagePath(query.pageNumber - 1)}
          aria-label="Página anterior"
        >
          <Icon name="back" />
        </a>
      )}
      <p>{`Página ${query.pageNumber}\u00a0de\u00a0${pageCount}`}</p>
      {query.pageNumber < pageCount && (
        <a className="button" rel="next" href={buildPagePath(query.pageNumber + 1)} aria-label="Próxima página">
          Próxima
          <Icon name="forward" />
        </a>
      )}
    </nav>
  );
}
