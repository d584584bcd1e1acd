import { useState, type ReactElement } from 'react';
import { RepurchaseHeader } from '../../components/repurchase/RepurchaseHeader';
import { RepurchaseListRow } from '../../components/repurchase/RepurchaseListRow';
import { NavigationBar } from '../../components/ui/NavigationBar';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { CardSeparator, VirtualList } from '../../components/ui/VirtualList';
import type { RepurchaseView } from '../../lib/repurchase/repurchaseList';
import { useRepurchaseList } from '../../lib/repurchase/useRepurchaseList';

export default function RepurchaseScreen(): ReactElement {
  const [view, setView] = useState<RepurchaseView>({ segment: 'now', isOlderExpanded: false });
  const list = useRepurchaseList(view);

  return (
    <ScreenLayout header={<NavigationBar />}>
      <VirtualList
        data={list.rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item }) => <RepurchaseListRow row={item} view={view} onChangeView={setView} />}
        ItemSeparatorComponent={CardSeparator}
        header={
          <RepurchaseHeader
            list={list}
            segment={view.segment}
            onChangeSegment={(segment) => setView({ ...view, segment })}
          />
        }
      />
    </ScreenLayout>
  );
}
