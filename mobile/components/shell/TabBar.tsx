import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { routes } from '../../lib/routes';
import { colors, fonts, radii, sizes, spacing } from '../../lib/theme';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  function renderTab(routeName: string, label: string, icon: IconName): ReactElement {
    const isSelected = state.routes[state.index]?.name === routeName;
    const color = isSelected ? 'text' : 'subtle';
    return (
      <Touchable
        role="tab"
        aria-label={label}
        aria-selected={isSelected}
        onPress={() => navigation.navigate(routeName)}
        style={styles.tab}
      >
        <Icon name={icon} size={23} color={color} />
        <AppText
          variant="badge"
          color={color}
          maxFontSizeMultiplier={1.2}
          style={!isSelected && styles.unselectedLabel}
        >
          {label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}>
      {renderTab('index', 'Hoje', 'sun')}
      {renderTab('customers', 'Clientes', 'users')}
      <Touchable aria-label="Nova venda" onPress={() => router.navigate(routes.newSale())} style={styles.tab}>
        <View style={styles.newSale}>
          <Icon name="plus" size={24} color="inverse" />
        </View>
      </Touchable>
      {renderTab('catalog', 'Catálogo', 'grid')}
      {renderTab('sales', 'Vendas', 'dollar-sign')}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, minHeight: 54 },
  unselectedLabel: { fontFamily: fonts.medium },
  newSale: {
    width: 58,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
