import type { SaleLine } from '@freguesia/domain/documents/sale';
import { useSheets } from '../../lib/overlays/sheetContext';
import { addLine, buildProductLine, type DraftCustomer } from '../../lib/saleForm/saleDraft';
import type { SaleForm } from '../../lib/saleForm/useSaleForm';
import { CustomerPickerSheet } from './CustomerPickerSheet';
import { NewCustomerSheet } from './NewCustomerSheet';
import { ProductPickerSheet } from './ProductPickerSheet';
import { SaleLineSheet } from './SaleLineSheet';

export function useSalePickers({ draft, changeDraft, changeLines }: SaleForm): {
  pickCustomer(): void;
  pickProduct(): void;
} {
  const { openSheet } = useSheets();

  function appendLine(line: SaleLine): void {
    changeLines((lines) => addLine(lines, line));
  }

  function pickProduct(customer: DraftCustomer | null): void {
    openSheet(
      <ProductPickerSheet
        customerId={customer && 'id' in customer ? customer.id : null}
        onAdd={(product) => appendLine(buildProductLine(product))}
        onAddCustom={(name) => openSheet(<SaleLineSheet line={{ name }} onSubmit={appendLine} />)}
      />,
    );
  }

  function selectCustomer(customer: DraftCustomer): void {
    changeDraft({ customer });
    if (draft.lines.length === 0) pickProduct(customer);
  }

  function pickCustomer(): void {
    openSheet(
      <CustomerPickerSheet
        title="Quem comprou?"
        onSelect={(id) => selectCustomer({ id })}
        onCreate={(query) => openSheet(<NewCustomerSheet query={query} onSubmit={selectCustomer} />)}
      />,
    );
  }

  return { pickCustomer, pickProduct: () => pickProduct(draft.customer) };
}
