/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { PRIVACY_NOTICE_SECTIONS } from '@freguesia/domain/privacyNotice';
import { buildPrivacyUrl } from '@freguesia/domain/storeUrls';
import { slugifyText } from '@freguesia/domain/text';
import type { Site } from '../site';
import { renderDocument } from './renderDocument';

export function renderPrivacyPage(site: Site): string {
  const title = 'Privacidade · Freguesia';
  const description = 'Quais dados o Freguesia guarda, quem pode ver e como excluir sua conta.';
  return renderDocument(
    { site, title, preview: { url: buildPrivacyUrl(site.baseUrl), title, description, imageUrl: null } },
    <div className="page article">
      <header className="wordmark">Freguesia</header>
      <main>
        <h1>Aviso de privacidade</h1>
        <p>{description}</p>
        {PRIVACY_NOTICE_SECTIONS.map((section) => (
          <section key={section.title} id={slugifyText(section.title)} className="card">
            <h2>{section.title}</h2>
            {section.paragraphs.map((paragraph) => (
              <p key={paragraph}>{paragraph}</p>
            ))}
          </section>
        ))}
      </main>
    </div>,
  );
}
