import { MAX_IMPORT_REQUEST_BYTES, type ImportCatalogRequest } from '../src/catalog/importCatalogApi';
import type { CatalogFile } from './catalogFile/readCatalogFile';
import { CommandError } from './commandError';

/** Returns the request that imports `catalogFile`, or throws a `CommandError` when it must not be sent. */
export function buildImportRequest(
  { products, rejectedRows }: CatalogFile,
  { networkName, retireMissing }: Pick<ImportCatalogRequest, 'networkName' | 'retireMissing'>,
): ImportCatalogRequest {
  if (products.length === 0) throw new CommandError('The file has no valid product row.');

  const unidentifiedRowNumbers = rejectedRows.filter(({ code }) => code === null).map(({ rowNumber }) => rowNumber);
  if (retireMissing && unidentifiedRowNumbers.length > 0) {
    throw new CommandError(
      '--retire-missing could retire the product of a rejected row whose code is unreadable. ' +
        `Correct or delete these rows: ${unidentifiedRowNumbers.join(', ')}.`,
    );
  }

  const rejectedCodes = rejectedRows.flatMap(({ code }) => code ?? []);
  const request = { networkName, products, rejectedCodes, retireMissing };
  const requestBytes = Buffer.byteLength(JSON.stringify({ data: request }));
  if (requestBytes > MAX_IMPORT_REQUEST_BYTES) {
    throw new CommandError(`The request must be at most ${MAX_IMPORT_REQUEST_BYTES} bytes, received ${requestBytes}.`);
  }
  return request;
}
