/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { formatMoney } from '@freguesia/domain/money';
import { buildProductUrl } from '@freguesia/domain/storeUrls';
import { insertNonBreakingSpaces } from '@freguesia/domain/text';
import type { VNode } from 'preact';
import { selectCartProduct } from '../cart';
import { SideCart } from '../components/CartParts';
import { Footer } from '../components/Footer';
import { NavigationHeader } from '../components/Headers';
import { Icon } from '../components/Icon';
import { Photo } from '../components/Photo';
import { Price } from '../components/Price';
import { ProductGrid } from '../components/ProductGrid';
import { Stepper } from '../components/Stepper';
import type { StoreProps } from '../components/storeProps';
import { WhatsappButton } from '../components/WhatsappButton';
import { formatStoreTitle, getResellerName } from '../resellerName';
import type { StoreProduct } from '../storeApi';
import { buildCartPath } from '../storePaths';
import { renderDocument } from './renderDocument';

interface ProductPageProps extends StoreProps {
  product: StoreProduct;
  relatedProducts: StoreProduct[];
}

export function renderProductPage({ site, profile, product, relatedProducts }: ProductPageProps): string {
  const title = `${product.name} · ${formatStoreTitle(profile)}`;
  const preview = {
    url: buildProductUrl(site.baseUrl, profile.storeSlug, product.productRef),
    title: `${product.name} · ${formatMoney(product.priceCents)}`,
    description: `Peça na loja de ${profile.displayName}.`,
    imageUrl: product.photoUrl,
    priceCents: product.priceCents,
  };
  return renderDocument(
    { site, title, preview, script: { name: 'productPage', storeSlug: profile.storeSlug } },
    <div className="page with-side-cart">
      <div className="catalog">
        <NavigationHeader site={site} profile={profile} hasCartLink />
        <main>
          <div className="product">
            <Photo url={product.photoUrl} description={`Foto de ${product.name}`} />
            <div>
              <p className="eyebrow">{[product.brand, product.category].filter(Boolean).join(' · ')}</p>
              <h1>{insertNonBreakingSpaces(product.name)}</h1>
              <Price product={product} />
              <p className="hint">
                <Icon name="message" />
                {`Pagamento e entrega você combina direto com ${getResellerName(profile)}, pelo WhatsApp.`}
              </p>
              <PurchaseBar site={site} profile={profile} product={product} />
              <WhatsappButton
                profile={profile}
                label="Tirar uma dúvida"
                message={`Quero saber mais sobre ${product.name}: ${preview.url}`}
              />
            </div>
          </div>
          {relatedProducts.length > 0 && (
            <section className="related">
              <h2>Veja também</h2>
              <ProductGrid site={site} profile={profile} products={relatedProducts} eagerPhotoCount={0} />
            </section>
          )}
        </main>
        <Footer site={site} />
      </div>
      <SideCart site={site} profile={profile} />
    </div>,
  );
}

/** The first row picks a quantity to add. Once the product is in the cart, the second row edits its line. */
function PurchaseBar({ site, profile, product }: StoreProps & { product: StoreProduct }): VNode {
  return (
    <div className="purchase-bar">
      <div id="add-controls">
        <Stepper productName={product.name} />
        <button id="add-button" type="button" className="button">
          Adicionar ao carrinho
        </button>
      </div>
      <div id="edit-controls" data-product={JSON.stringify(selectCartProduct(product))} hidden>
        <Stepper productName={product.name} />
        <a id="view-cart-link" className="button" href={buildCartPath(site.basePath, profile.storeSlug)}>
          <Icon name="check" />
          Ver carrinho
        </a>
      </div>
    </div>
  );
}
