import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { IconName } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';
import { ListRow, type ListRowProps } from '../ui/ListRow';

interface SettingsLinkProps extends Pick<ListRowProps, 'title' | 'subtitle'> {
  icon: IconName;
  route: string;
  isDestructive?: boolean;
}

export function SettingsLink({ icon, route, isDestructive, ...rowProps }: SettingsLinkProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      titleColor={isDestructive ? 'danger' : 'text'}
      leading={<IconCircle icon={icon} tone={isDestructive ? 'danger' : 'neutral'} />}
      onPress={() => router.navigate(route)}
    />
  );
}
