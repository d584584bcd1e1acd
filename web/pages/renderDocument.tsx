/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { ComponentChildren, VNode } from 'preact';
import { renderToString } from 'preact-render-to-string';
import { FAVICON_FILE_NAME, FONT_FILES, type ScriptName } from '../assetFiles';
import type { Site } from '../site';
import { buildAssetPath } from '../storePaths';

/** Holds the first paint until the page is parsed and its script has run, so that nothing moves afterwards. */
const RENDER_BLOCKING_LINK = { rel: 'expect', href: '#page-end', blocking: 'render' };

/** What WhatsApp and Instagram show for a link. */
interface LinkPreview {
  url: string;
  title: string;
  description: string;
  imageUrl: string | null;
  priceCents?: number;
}

interface DocumentOptions {
  site: Site;
  title: string;
  /** A page without a preview is not indexed by search engines. */
  preview?: LinkPreview;
  script?: { name: ScriptName; storeSlug: string };
}

/** Returns a complete HTML document. Only the build's own stylesheet and scripts are inserted unescaped. */
export function renderDocument({ site, title, preview, script }: DocumentOptions, body: ComponentChildren): string {
  const html = renderToString(
    <html lang="pt-BR">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width,initial-scale=1" />
        <meta name="theme-color" content="#FDFBF6" />
        <meta name="format-detection" content="telephone=no" />
        <title>{title}</title>
        {preview ? <PreviewTags preview={preview} /> : <meta name="robots" content="noindex" />}
        <link rel="icon" type="image/svg+xml" href={buildAssetPath(site.basePath, FAVICON_FILE_NAME)} />
        <link {...RENDER_BLOCKING_LINK} />
        <style dangerouslySetInnerHTML={{ __html: site.stylesheet }} />
      </head>
      <body data-base-path={site.basePath} data-store-slug={script?.storeSlug}>
        <FontPreloads site={site} />
        {script && (
          <noscript>
            <p className="notice">Para fazer um pedido, ative o JavaScript no seu navegador.</p>
          </noscript>
        )}
        {body}
        {script && (
          <>
            <p id="toast" className="toast" role="status" />
            <script dangerouslySetInnerHTML={{ __html: site.scripts[script.name] }} />
          </>
        )}
        <div id="page-end" />
      </body>
    </html>,
  );
  return `<!doctype html>${html}`;
}

/** These belong in the body: in the head, Chrome would delay the first paint for them. */
function FontPreloads({ site }: { site: Site }): VNode {
  const fontPaths = FONT_FILES.map(({ fileName }) => buildAssetPath(site.basePath, fileName));
  return (
    <>
      {fontPaths.map((fontPath) => (
        <link key={fontPath} rel="preload" as="font" crossOrigin="anonymous" href={fontPath} />
      ))}
    </>
  );
}

function PreviewTags({ preview }: { preview: LinkPreview }): VNode {
  const { url, title, description, imageUrl, priceCents } = preview;
  return (
    <>
      <meta name="description" content={description} />
      <link rel="canonical" href={url} />
      <meta property="og:type" content={priceCents === undefined ? 'website' : 'product'} />
      <meta property="og:locale" content="pt_BR" />
      <meta property="og:url" content={url} />
      <meta property="og:title" content={title} />
      <meta property="og:description" content={description} />
      {imageUrl && <meta property="og:image" content={imageUrl} />}
      {priceCents !== undefined && (
        <>
          <meta property="product:price:amount" content={(priceCents / 100).toFixed(2)} />
          <meta property="product:price:currency" content="BRL" />
        </>
      )}
      <meta name="twitter:card" content={imageUrl ? 'summary_large_image' : 'summary'} />
    </>
  );
}
