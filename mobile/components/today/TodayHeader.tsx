import { formatWeekdayDate } from '@freguesia/domain/dateFormat';
import { formatCount } from '@freguesia/domain/text';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../lib/account/dataHooks';
import { useSignedInAccount } from '../../lib/account/syncHooks';
import { routes } from '../../lib/routes';
import { useServices } from '../../lib/servicesContext';
import { colors, radii, sizes, spacing } from '../../lib/theme';
import { formatDayGreeting } from '../../lib/today/todayLabels';
import { useAppResume } from '../../lib/useAppResume';
import { useToday } from '../../lib/useToday';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { IconCircle } from '../ui/IconCircle';
import { Touchable } from '../ui/Touchable';
import { useIsCompactLayout } from '../ui/useIsCompactLayout';

const MAX_BADGE_COUNT = 99;

export function TodayHeader({ newOrderCount }: { newOrderCount: number }): ReactElement {
  const { displayName } = useAccount();
  const { accountId } = useSignedInAccount();
  const { clock } = useServices();
  const today = useToday();
  const isCompact = useIsCompactLayout();
  const [openedAt, setOpenedAt] = useState(() => clock.now());
  useAppResume(() => setOpenedAt(clock.now()));

  return (
    <View style={styles.header}>
      <Touchable aria-label="Perfil" onPress={() => router.navigate(routes.profile)}>
        <Avatar id={accountId} name={displayName} size={sizes.touchTarget} />
      </Touchable>
      <View style={styles.texts}>
        <AppText variant="caption" color="muted">
          {formatWeekdayDate(today)}
        </AppText>
        <AppText variant={isCompact ? 'compactTitle' : 'smallTitle'} role="heading" numberOfLines={2}>
          {formatDayGreeting(displayName, openedAt)}
        </AppText>
      </View>
      <Touchable
        aria-label={`Pedidos da loja${newOrderCount > 0 ? `, ${formatCount(newOrderCount, 'novo', 'novos')}` : ''}`}
        onPress={() => router.navigate(routes.orders)}
      >
        <IconCircle icon="shopping-bag" size={sizes.touchTarget} />
        {newOrderCount > 0 && (
          <View style={styles.badge}>
            <AppText variant="badge" color="inverse" allowFontScaling={false}>
              {newOrderCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : newOrderCount}
            </AppText>
          </View>
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  badge: {
    position: 'absolute',
    top: -3,
    right: -3,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 20,
    height: 20,
    paddingHorizontal: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
});
