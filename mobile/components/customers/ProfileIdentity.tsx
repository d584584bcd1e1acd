import type { Customer } from '@freguesia/domain/documents/customer';
import { formatPhone } from '@freguesia/domain/phone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeBirthday } from '../../lib/customers/customerLabels';
import { spacing } from '../../lib/theme';
import { useToday } from '../../lib/useToday';
import { SyncMark } from '../sync/SyncMark';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';

export function ProfileIdentity({ customer }: { customer: Customer }): ReactElement {
  const today = useToday();
  const { id, name, phone } = customer;
  const detailTexts = [phone && formatPhone(phone), describeBirthday(customer, today)].filter(Boolean);

  return (
    <View style={styles.row}>
      <Avatar id={id} name={name} size={64} />
      <View style={styles.texts}>
        <View style={styles.nameLine}>
          <AppText variant="smallTitle" role="heading" numberOfLines={3}>
            {name}
          </AppText>
          <SyncMark collection="customers" documentId={id} />
        </View>
        <View style={styles.details}>
          {detailTexts.map((text) => (
            <AppText key={text} variant="caption" color="muted">
              {text}
            </AppText>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
});
