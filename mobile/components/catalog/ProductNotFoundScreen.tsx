import type { ReactElement } from 'react';
import { NotFoundScreen } from '../ui/NotFoundScreen';

export function ProductNotFoundScreen(): ReactElement {
  return (
    <NotFoundScreen
      title="Produto não encontrado"
      message="Ele foi excluído ou saiu do catálogo. As vendas já feitas continuam iguais."
    />
  );
}
