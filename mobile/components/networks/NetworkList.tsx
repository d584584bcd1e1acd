import { formatDiscountPct } from '@freguesia/domain/discountPct';
import type { Network } from '@freguesia/domain/documents/catalog';
import { compareText, formatCount } from '@freguesia/domain/text';
import type { ReactElement } from 'react';
import { useCollection } from '../../lib/account/syncHooks';
import { useSheets } from '../../lib/overlays/sheetContext';
import { SyncMark } from '../sync/SyncMark';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { RowGroup } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { NetworkDiscountSheet } from './NetworkDiscountSheet';

/** Every network, with her discount on the ones that she sells. */
export function NetworkList(): ReactElement {
  const networks = [...useCollection('networks').values()].sort((left, right) => compareText(left.id, right.id));
  if (networks.length === 0) return <Notice icon="book-open" message="Ainda não há catálogos de marcas disponíveis." />;
  return (
    <RowGroup>
      {networks.map((network) => (
        <NetworkRow key={network.id} network={network} />
      ))}
    </RowGroup>
  );
}

function NetworkRow({ network }: { network: Network }): ReactElement {
  const { openSheet } = useSheets();
  const link = useCollection('networkLinks').get(network.id);
  const discountPct = link?.enabled ? link.discountPct : null;

  return (
    <ListRow
      title={network.name}
      titleMark={<SyncMark collection="networkLinks" documentId={network.id} />}
      subtitle={formatCount(network.productCount, 'produto', 'produtos')}
      leading={<Avatar id={network.id} name={network.name} />}
      trailing={
        discountPct === null ? (
          <Icon name="plus-circle" size={23} color="accent" />
        ) : (
          <Badge tone="accent" label={`${formatDiscountPct(discountPct)}% de desconto`} />
        )
      }
      onPress={() => openSheet(<NetworkDiscountSheet network={network} savedDiscountPct={discountPct} />)}
    />
  );
}
