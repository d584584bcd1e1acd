import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RepurchaseCard } from '../../lib/repurchase/repurchaseCards';
import { describeLastReminder, getCardBadge } from '../../lib/repurchase/repurchaseLabels';
import { routes } from '../../lib/routes';
import { sizes, spacing } from '../../lib/theme';
import { useToday } from '../../lib/useToday';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Touchable } from '../ui/Touchable';
import { RepurchaseCardActions } from './RepurchaseCardActions';
import { RepurchaseProductRow } from './RepurchaseProductRow';

export function RepurchaseCardView({ card }: { card: RepurchaseCard }): ReactElement {
  const today = useToday();
  const { customer, purchases } = card;
  const badge = getCardBadge(card, today);
  const reminderText = describeLastReminder(card, today);

  return (
    <Card role="group" aria-label={`Reposição de ${customer.name}`}>
      <Touchable onPress={() => router.navigate(routes.customer(customer.id))} style={styles.header}>
        <Avatar id={customer.id} name={customer.name} size={36} />
        <View style={styles.headerContent}>
          <View style={styles.names}>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {customer.name}
            </AppText>
            {reminderText !== null && (
              <AppText variant="caption" color="accent">
                {reminderText}
              </AppText>
            )}
          </View>
          {badge && <Badge {...badge} />}
        </View>
      </Touchable>
      {purchases.map((purchase) => (
        <RepurchaseProductRow key={purchase.productRef} card={card} purchase={purchase} />
      ))}
      <RepurchaseCardActions card={card} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.xs,
  },
  // The badge moves under the name when the two do not fit side by side.
  headerContent: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  names: { flexGrow: 1, flexBasis: 120 },
});
