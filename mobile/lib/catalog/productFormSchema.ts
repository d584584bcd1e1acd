import { MAX_BRAND_LENGTH, MAX_CATEGORY_LENGTH } from '@freguesia/domain/limits';
import { formatAmount } from '@freguesia/domain/money';
import type { CatalogProduct } from '@freguesia/domain/catalogProduct';
import { z } from 'zod';
import {
  createTextField,
  makeFieldOptional,
  moneyField,
  positiveMoneyField,
  productNameField,
  repurchaseDaysField,
} from '../forms/fieldSchemas';

export const productFormSchema = z.object({
  name: productNameField,
  priceCents: positiveMoneyField,
  costCents: makeFieldOptional(moneyField),
  brand: makeFieldOptional(createTextField(MAX_BRAND_LENGTH)),
  category: makeFieldOptional(createTextField(MAX_CATEGORY_LENGTH)),
  repurchaseDays: makeFieldOptional(repurchaseDaysField),
  inStore: z.boolean(),
});

export type ProductFormValues = z.input<typeof productFormSchema>;
export type ProductDetails = z.output<typeof productFormSchema>;

/** A null `product` gives the form of a new one. */
export function buildProductFormValues(product: CatalogProduct | null): ProductFormValues {
  if (!product) {
    return { name: '', priceCents: '', costCents: '', brand: '', category: '', repurchaseDays: '', inStore: true };
  }
  return {
    name: product.name,
    priceCents: formatAmount(product.listPriceCents),
    costCents: product.costCents === null ? '' : formatAmount(product.costCents),
    brand: product.brand ?? '',
    category: product.category ?? '',
    repurchaseDays: String(product.repurchaseDays ?? ''),
    inStore: product.inStore,
  };
}
