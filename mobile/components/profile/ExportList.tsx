import type { ReactElement } from 'react';
import { useSignedInAccount } from '../../lib/account/syncHooks';
import { buildCustomerRows, buildInstalmentRows, buildSaleRows } from '../../lib/export/exportRows';
import { formatCsv } from '../../lib/export/formatCsv';
import { useSharing } from '../../lib/useSharing';
import { useToday } from '../../lib/useToday';
import { RowGroup } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';
import { ListRow } from '../ui/ListRow';

const EXPORTS = [
  { title: 'Clientes', subtitle: 'Telefone, aniversário e anotações', icon: 'users', buildRows: buildCustomerRows },
  { title: 'Vendas', subtitle: 'Produtos, total e lucro', icon: 'dollar-sign', buildRows: buildSaleRows },
  { title: 'Parcelas', subtitle: 'Vencimentos e pagamentos', icon: 'calendar', buildRows: buildInstalmentRows },
] as const;

export function ExportList(): ReactElement {
  const { sync } = useSignedInAccount();
  const { shareTextFile } = useSharing();
  const today = useToday();

  function exportFile({ title, buildRows }: (typeof EXPORTS)[number]): Promise<boolean> {
    const text = formatCsv(buildRows(sync.store.getState().collections, today));
    return shareTextFile({ fileName: `freguesia-${title.toLowerCase()}-${today}.csv`, mimeType: 'text/csv', text });
  }

  return (
    <RowGroup>
      {EXPORTS.map((option) => (
        <ListRow
          key={option.title}
          title={option.title}
          subtitle={option.subtitle}
          leading={<IconCircle icon={option.icon} />}
          trailing={<Icon name="download" color="accent" />}
          onPress={() => exportFile(option)}
        />
      ))}
    </RowGroup>
  );
}
