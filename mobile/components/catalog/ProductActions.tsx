import type { CatalogProduct } from '@freguesia/domain/catalogProduct';
import type { ReactElement } from 'react';
import { useDeleteOwnProduct } from '../../lib/catalog/useDeleteOwnProduct';
import { useSharePhoto } from '../../lib/catalog/useSharePhoto';
import { RowGroup } from '../ui/Card';
import { IconCircle } from '../ui/IconCircle';
import { ListRow } from '../ui/ListRow';

export function ProductActions({ product }: { product: CatalogProduct }): ReactElement {
  const { photoUrl } = product;
  const sharePhoto = useSharePhoto();
  const deleteProduct = useDeleteOwnProduct();

  return (
    <RowGroup>
      {photoUrl !== null && (
        <ListRow
          leading={<IconCircle icon="image" />}
          title="Enviar só a foto"
          subtitle="No status ou em uma conversa"
          onPress={() => sharePhoto(photoUrl)}
        />
      )}
      {product.networkId === null && (
        <ListRow
          leading={<IconCircle icon="trash-2" tone="danger" />}
          title="Excluir produto"
          titleColor="danger"
          trailing={null}
          onPress={() => deleteProduct(product)}
        />
      )}
    </RowGroup>
  );
}
