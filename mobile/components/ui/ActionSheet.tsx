import type { ReactElement } from 'react';
import { useCurrentSheet } from '../../lib/overlays/sheetContext';
import { RowGroup } from './Card';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface SheetAction {
  icon: IconName;
  label: string;
  description?: string;
  isDestructive?: boolean;
  onPress(): unknown;
}

interface ActionSheetProps {
  title: string;
  subtitle?: string;
  actions: readonly SheetAction[];
}

/** A menu. It closes before the chosen action runs. */
export function ActionSheet({ title, subtitle, actions }: ActionSheetProps): ReactElement {
  const { closeSheet } = useCurrentSheet();
  return (
    <Sheet title={title} subtitle={subtitle}>
      <RowGroup>
        {actions.map(({ icon, label, description, isDestructive, onPress }) => (
          <ListRow
            key={label}
            title={label}
            titleColor={isDestructive ? 'danger' : 'text'}
            subtitle={description}
            leading={<IconCircle icon={icon} tone={isDestructive ? 'danger' : 'neutral'} size={36} />}
            trailing={null}
            onPress={() => {
              closeSheet();
              return onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
