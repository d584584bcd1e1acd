import type { Account } from '@freguesia/domain/documents/account';
import type { Collections } from '@freguesia/domain/documents/collections';
import { routes } from '../routes';
import { countStoreProducts, type Catalog } from '../selectors/catalogSelectors';
import { selectCustomers } from '../selectors/customerSelectors';
import { createDerivedMapSelector } from '../selectors/incrementalSelector';
import { findLastPurchaseDate, selectSalesByCustomer } from '../selectors/saleSelectors';

interface SetupStep {
  title: string;
  route: string;
  isDone: boolean;
}

const selectLastPurchaseDates = createDerivedMapSelector(findLastPurchaseDate);

/** Returns no steps once all are done or the checklist is dismissed. */
export function listSetupSteps(account: Account, collections: Collections, catalog: Catalog): SetupStep[] {
  if (account.setupChecklistDismissed) return [];

  const hasSale = selectLastPurchaseDates(selectSalesByCustomer(collections)).size > 0;
  const hasCustomer = selectCustomers(collections).length > 0;
  const steps = [
    { title: 'Cadastrar sua chave Pix', route: routes.pixDetails, isDone: account.pixKey !== null },
    { title: 'Trazer clientes da agenda', route: routes.contactImport, isDone: hasCustomer },
    { title: 'Anotar a primeira venda', route: routes.newSale(), isDone: hasSale },
    { title: 'Colocar produtos na loja', route: routes.catalog, isDone: countStoreProducts(catalog) > 0 },
  ];
  return steps.every((step) => step.isDone) ? [] : steps;
}
