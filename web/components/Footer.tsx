/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { buildPrivacyUrl } from '@freguesia/domain/storeUrls';
import type { VNode } from 'preact';
import type { Site } from '../site';

export function Footer({ site }: { site: Site }): VNode {
  return (
    <footer className="footer">
      <p>Loja independente, feita com o Freguesia.</p>
      <a href={buildPrivacyUrl(site.basePath)}>Privacidade</a>
    </footer>
  );
}
