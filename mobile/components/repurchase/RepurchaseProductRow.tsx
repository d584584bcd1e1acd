import { getProductName, type TrackedPurchase } from '@freguesia/domain/repurchase/latestPurchases';
import { countDaysUntilDue } from '@freguesia/domain/repurchase/repurchaseStatus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSheets } from '../../lib/overlays/sheetContext';
import type { RepurchaseCard } from '../../lib/repurchase/repurchaseCards';
import { describePurchaseAge } from '../../lib/repurchase/repurchaseLabels';
import { shouldOfferMedianInterval } from '../../lib/repurchase/repurchaseSelectors';
import { useProductUsage } from '../../lib/repurchase/useProductUsage';
import { spacing } from '../../lib/theme';
import { useToday } from '../../lib/useToday';
import { SyncMark } from '../sync/SyncMark';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ProductPhoto } from '../ui/ProductPhoto';
import { ProgressBar } from '../ui/ProgressBar';
import { Touchable } from '../ui/Touchable';
import { MedianIntervalNotice } from './MedianIntervalNotice';
import { RepurchaseIntervalSheet } from './RepurchaseIntervalSheet';

interface RepurchaseProductRowProps {
  card: RepurchaseCard;
  purchase: TrackedPurchase;
}

export function RepurchaseProductRow({
  card: { customer, status },
  purchase,
}: RepurchaseProductRowProps): ReactElement {
  const today = useToday();
  const { openSheet } = useSheets();
  const usage = useProductUsage(customer.id, purchase.productRef);
  const name = getProductName(purchase);
  const ageText = describePurchaseAge(purchase, today);

  return (
    <>
      <Touchable
        aria-label={`${name}. ${ageText}. Ajustar a duração`}
        onPress={() => openSheet(<RepurchaseIntervalSheet customerId={customer.id} productRef={purchase.productRef} />)}
        style={styles.row}
      >
        <ProductPhoto url={purchase.product?.thumbnailUrl} size={52} />
        <View style={styles.details}>
          <View style={styles.line}>
            <AppText variant="bodyMedium" numberOfLines={2} style={styles.name}>
              {name}
            </AppText>
            {purchase.preference && <SyncMark collection="repurchasePreferences" documentId={purchase.preference.id} />}
            <Icon name="edit-2" size={13} color="subtle" />
          </View>
          <AppText variant="caption" color="muted" style={styles.age}>
            {ageText}
          </AppText>
          {status !== 'dismissed' && (
            <ProgressBar
              label="Quanto já usou"
              fraction={1 - countDaysUntilDue(purchase, today) / purchase.intervalDays}
              color={status === 'upcoming' ? 'accent' : 'warningBar'}
            />
          )}
        </View>
      </Touchable>
      {usage && shouldOfferMedianInterval(usage) && <MedianIntervalNotice customer={customer} usage={usage} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flex: 1 },
  age: { marginBottom: spacing.xs },
});
