import { networkProductSchema, networkSchema } from '@freguesia/domain/documents/catalog';
import { MAX_PHOTO_URL_LENGTH } from '@freguesia/domain/limits';
import { collapseWhitespace, slugifyText } from '@freguesia/domain/text';
import { z } from 'zod';

export const MAX_IMPORT_ROW_COUNT = 20_000;
export const MAX_IMPORT_REQUEST_BYTES = 10_000_000;

export const networkNameSchema = z
  .string()
  .transform(collapseWhitespace)
  .pipe(networkSchema.shape.name)
  .refine((name) => slugifyText(name) !== '', 'must contain a letter or a digit');

/** An omitted field keeps its stored value, and null erases it. */
export const importedProductSchema = networkProductSchema
  .omit({ networkId: true, retired: true })
  .extend({
    photoUrl: z
      .url({ protocol: /^https?$/, error: 'must be an http or https URL' })
      .max(MAX_PHOTO_URL_LENGTH)
      .nullable(),
  })
  .partial({ photoUrl: true, category: true, repurchaseDays: true });

export const importCatalogRequestSchema = z.object({
  networkName: networkNameSchema,
  products: z
    .array(importedProductSchema)
    .min(1)
    .max(MAX_IMPORT_ROW_COUNT)
    .refine((products) => new Set(products.map(({ code }) => code)).size === products.length, 'codes must be unique'),
  /** The codes of the file's rejected rows. Their stored products are neither changed nor retired. */
  rejectedCodes: z.array(networkProductSchema.shape.code).max(MAX_IMPORT_ROW_COUNT),
  retireMissing: z.boolean(),
});

export type ImportedProduct = z.infer<typeof importedProductSchema>;
export type ImportCatalogRequest = z.infer<typeof importCatalogRequestSchema>;

export interface ImportCounts {
  addedCount: number;
  changedCount: number;
  unchangedCount: number;
  retiredCount: number;
}

export interface ImportCatalogResponse extends ImportCounts {
  networkId: string;
}
