import { formatInteger } from '@freguesia/domain/text';
import type { ReactElement } from 'react';
import type { CatalogList } from '../../lib/catalog/useCatalogList';
import { Button } from '../ui/Button';

/** Leads to the search's matches in the segment that is not shown. */
export function OtherSegmentButton({ list }: { list: CatalogList }): ReactElement | null {
  const { otherSegment, otherSegmentMatchCount, changeOptions } = list;
  if (otherSegmentMatchCount === 0) return null;
  return (
    <Button
      variant="secondary"
      label={`Ver ${formatInteger(otherSegmentMatchCount)} em ${otherSegment === 'own' ? 'Meus produtos' : 'Marcas'}`}
      onPress={() => changeOptions({ segment: otherSegment })}
    />
  );
}
