import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../lib/account/dataHooks';
import { useSignedInAccount } from '../../lib/account/syncHooks';
import { spacing } from '../../lib/theme';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';

/** Only an active account reaches Profile: a suspended one sees the blocking notice instead. */
export function AccountIdentity(): ReactElement {
  const { accountId } = useSignedInAccount();
  const { displayName, email } = useAccount();
  return (
    <View style={styles.identity}>
      <Avatar id={accountId} name={displayName} size={56} />
      <View style={styles.details}>
        <View style={styles.texts}>
          <AppText variant="smallTitle" numberOfLines={3}>
            {displayName}
          </AppText>
          <AppText variant="caption" color="muted">
            {email}
          </AppText>
        </View>
        <Badge tone="accent" label="Conta ativa" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  texts: { maxWidth: '100%' },
});
