import { isDeepStrictEqual } from 'node:util';
import type { CallableErrorCode } from '@freguesia/domain/callableApi';
import { CodedError } from '@freguesia/domain/codedError';
import type { NetworkProduct } from '@freguesia/domain/documents/catalog';
import type { ImportCatalogRequest, ImportCounts } from './importCatalogApi';
import { buildProductId } from './networkDocuments';

const OPTIONAL_FIELD_DEFAULTS = { photoUrl: null, category: null, repurchaseDays: null };

interface ImportPlan {
  productsToWrite: NetworkProduct[];
  counts: ImportCounts;
}

/** Compares `request` with `storedProducts` by code, and returns the products that differ, in their new state. */
export function planImport(
  networkId: string,
  storedProducts: readonly NetworkProduct[],
  request: ImportCatalogRequest,
): ImportPlan {
  const storedProductsByCode = new Map(storedProducts.map((product) => [product.code, product]));
  const addedProducts: NetworkProduct[] = [];
  const changedProducts: NetworkProduct[] = [];
  for (const importedProduct of request.products) {
    const storedProduct = storedProductsByCode.get(importedProduct.code);
    if (storedProduct) {
      const product = { ...storedProduct, ...importedProduct, retired: false };
      if (!isDeepStrictEqual(product, storedProduct)) changedProducts.push(product);
    } else {
      const id = buildProductId(networkId, importedProduct.code);
      addedProducts.push({ ...OPTIONAL_FIELD_DEFAULTS, ...importedProduct, id, networkId, retired: false });
    }
  }

  const fileCodes = new Set([...request.products.map(({ code }) => code), ...request.rejectedCodes]);
  const missingProducts = storedProducts.filter((product) => !product.retired && !fileCodes.has(product.code));
  const newCodes = [...fileCodes].filter((code) => !storedProductsByCode.has(code));
  assertLeadingZerosKept(newCodes, missingProducts);
  const retiredProducts = request.retireMissing
    ? missingProducts.map((product) => ({ ...product, retired: true }))
    : [];
  if (retiredProducts.length > 0 && newCodes.length === fileCodes.size) {
    throw new CodedError<CallableErrorCode>(
      'invalidRequest',
      `No code in the file is stored in network ${networkId}, so all its products would be retired. Check the ` +
        'network name and the code column. To replace the whole catalog, first import without retiring.',
    );
  }

  return {
    productsToWrite: [...addedProducts, ...changedProducts, ...retiredProducts],
    counts: {
      addedCount: addedProducts.length,
      changedCount: changedProducts.length,
      unchangedCount: request.products.length - addedProducts.length - changedProducts.length,
      retiredCount: retiredProducts.length,
    },
  };
}

/** Excel turns the code "007" into 7, which would duplicate the product, or retire it from every store. */
function assertLeadingZerosKept(newCodes: readonly string[], missingProducts: readonly NetworkProduct[]): void {
  const missingCodesByUnpaddedCode = new Map(missingProducts.map(({ code }) => [removeLeadingZeros(code), code]));
  for (const code of newCodes) {
    const storedCode = missingCodesByUnpaddedCode.get(removeLeadingZeros(code));
    if (storedCode !== undefined) {
      throw new CodedError<CallableErrorCode>(
        'invalidRequest',
        `code "${code}" differs from the stored code "${storedCode}" only in leading zeros. ` +
          'Format the code column as text and write the codes as they are stored.',
      );
    }
  }
}

function removeLeadingZeros(code: string): string {
  return code.replace(/^0+(?=\d+$)/, '');
}
