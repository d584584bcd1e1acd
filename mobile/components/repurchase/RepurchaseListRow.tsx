import { MAX_LATE_DAYS } from '@freguesia/domain/repurchase/repurchaseStatus';
import { formatCount } from '@freguesia/domain/text';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { RepurchaseRow, RepurchaseView } from '../../lib/repurchase/repurchaseList';
import { spacing } from '../../lib/theme';
import { AppText } from '../ui/AppText';
import { RowGroup } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';
import { ListRow } from '../ui/ListRow';
import { RepurchaseCardView } from './RepurchaseCardView';
import { RepurchaseEmptyState } from './RepurchaseEmptyState';

interface RepurchaseListRowProps {
  row: RepurchaseRow;
  view: RepurchaseView;
  onChangeView(view: RepurchaseView): void;
}

export function RepurchaseListRow({ row, view, onChangeView }: RepurchaseListRowProps): ReactElement {
  switch (row.type) {
    case 'card':
      return <RepurchaseCardView card={row.card} />;
    case 'empty':
      return (
        <RepurchaseEmptyState
          segment={view.segment}
          onChangeSegment={(segment) => onChangeView({ ...view, segment })}
        />
      );
    case 'heading':
      return (
        <AppText variant="overline" color="muted" role="heading" style={styles.heading}>
          {row.title}
        </AppText>
      );
    case 'olderToggle':
      return (
        <RowGroup>
          <ListRow
            leading={<IconCircle icon="archive" size={36} />}
            title={view.isOlderExpanded ? 'Esconder as mais antigas' : 'Ver as mais antigas'}
            subtitle={`${formatCount(row.cardCount, 'cliente', 'clientes')} · há mais de ${MAX_LATE_DAYS} dias`}
            trailing={<Icon name={view.isOlderExpanded ? 'chevron-up' : 'chevron-down'} color="subtle" />}
            onPress={() => onChangeView({ ...view, isOlderExpanded: !view.isOlderExpanded })}
          />
        </RowGroup>
      );
  }
}

const styles = StyleSheet.create({ heading: { paddingTop: spacing.xs, paddingHorizontal: 2 } });
