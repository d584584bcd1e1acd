import type { SaleLine } from '@freguesia/domain/documents/sale';
import type { ReactElement } from 'react';
import { useCatalog } from '../../lib/account/dataHooks';
import { IconCircle } from '../ui/IconCircle';
import { ProductPhoto } from '../ui/ProductPhoto';

const PHOTO_SIZE = 44;

/** `line` is undefined for an opening balance, which shows a notebook. */
export function SaleLinePhoto({ line }: { line: SaleLine | undefined }): ReactElement {
  const catalog = useCatalog();
  if (!line) return <IconCircle icon="book-open" isSquare size={PHOTO_SIZE} />;
  return <ProductPhoto url={line.productRef && catalog.get(line.productRef)?.thumbnailUrl} size={PHOTO_SIZE} />;
}
