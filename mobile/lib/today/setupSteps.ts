import type { Account } from '@freguesia/domain/documents/account';
import type { Collections } from '@freguesia/domain/documents/collections';
import { routes } from '../routes';
import type { Catalog } from '../selectors/catalogSelectors';
import { selectCustomers } from '../selectors/customerSelectors';
import { memoizeSelector } from '../selectors/memoizeSelector';
import { selectSalesByCustomer } from '../selectors/saleSelectors';

export interface SetupStep {
  title: string;
  route: string;
  isDone: boolean;
}

const hasStoreProduct = memoizeSelector((catalog: Catalog) =>
  Array.from(catalog.values()).some((product) => product.inStore),
);

/** Returns no steps once all are done or the checklist is dismissed. */
export function listSetupSteps(account: Account, collections: Collections, catalog: Catalog): SetupStep[] {
  if (account.setupChecklistDismissed) return [];

  const salesByCustomer = Array.from(selectSalesByCustomer(collections).values());
  const hasSale = salesByCustomer.some((sales) => sales.some((sale) => sale.kind === 'sale'));
  const hasCustomer = selectCustomers(collections).length > 0;
  const steps = [
    { title: 'Cadastrar sua chave Pix', route: routes.pixDetails, isDone: account.pixKey !== null },
    { title: 'Trazer clientes da agenda', route: routes.contactImport, isDone: hasCustomer },
    { title: 'Anotar a primeira venda', route: routes.newSale(), isDone: hasSale },
    { title: 'Colocar produtos na loja', route: routes.catalog, isDone: hasStoreProduct(catalog) },
  ];
  return steps.every((step) => step.isDone) ? [] : steps;
}
