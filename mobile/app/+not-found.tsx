import type { ReactElement } from 'react';
import { NotFoundScreen } from '../components/ui/NotFoundScreen';

export default function UnknownRouteScreen(): ReactElement {
  return <NotFoundScreen title="Tela não encontrada" message="Esse link não abre nada no Freguesia." />;
}
