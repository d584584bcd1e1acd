import type { Customer } from '@freguesia/domain/documents/customer';
import { formatPhone } from '@freguesia/domain/phone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeBirthday } from '../../lib/customers/customerLabels';
import { spacing } from '../../lib/theme';
import { useToday } from '../../lib/useToday';
import { SyncMark } from '../sync/SyncMark';
import { Avatar } from '../ui/Avatar';
import { ScreenTitle } from '../ui/ScreenTitle';

export function ProfileIdentity({ customer }: { customer: Customer }): ReactElement {
  const today = useToday();
  const { id, name, phone } = customer;
  const subtitle = [phone && formatPhone(phone), describeBirthday(customer, today)].filter(Boolean).join(' · ');

  return (
    <View style={styles.row}>
      <Avatar id={id} name={name} size={64} />
      <View style={styles.title}>
        <ScreenTitle
          variant="smallTitle"
          title={name}
          subtitle={subtitle}
          action={<SyncMark collection="customers" documentId={id} />}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
