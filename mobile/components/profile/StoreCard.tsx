import { formatDisplayUrl } from '@freguesia/domain/storeUrls';
import { formatCount } from '@freguesia/domain/text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCatalog, useStoreUrl } from '../../lib/account/dataHooks';
import { useRequireConnection } from '../../lib/account/syncHooks';
import { useShareStore } from '../../lib/account/useShareStore';
import { useSheets } from '../../lib/overlays/sheetContext';
import { countStoreProducts } from '../../lib/selectors/catalogSelectors';
import { spacing } from '../../lib/theme';
import { useSharing } from '../../lib/useSharing';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { QrCode } from '../ui/QrCode';
import { Sheet } from '../ui/Sheet';

export function StoreCard(): ReactElement {
  const storeUrl = useStoreUrl();
  const productCount = countStoreProducts(useCatalog());
  const productCountText = productCount > 0 ? formatCount(productCount, 'produto', 'produtos') : 'ainda sem produtos';
  const shareStore = useShareStore();
  const requireConnection = useRequireConnection();
  const { copyText, openUrl } = useSharing();
  const { openSheet } = useSheets();

  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <AppText variant="caption" color="muted">{`Minha loja · ${productCountText}`}</AppText>
        <AppText variant="button" selectable>
          {formatDisplayUrl(storeUrl)}
        </AppText>
      </View>
      <ButtonRow>
        <Button size="medium" icon="share-2" label="Compartilhar" onPress={shareStore} />
        <Button
          size="medium"
          variant="secondary"
          icon="copy"
          label="Copiar link"
          onPress={() => copyText(storeUrl, 'Link copiado')}
        />
      </ButtonRow>
      <ButtonRow>
        <Button
          size="small"
          variant="link"
          icon="external-link"
          label="Abrir a loja"
          onPress={() => requireConnection() && openUrl(storeUrl)}
        />
        <Button
          size="small"
          variant="link"
          icon="maximize"
          label="QR Code"
          onPress={() => openSheet(<StoreQrCodeSheet storeUrl={storeUrl} />)}
        />
      </ButtonRow>
    </Card>
  );
}

function StoreQrCodeSheet({ storeUrl }: { storeUrl: string }): ReactElement {
  return (
    <Sheet title="QR Code da loja" subtitle="A cliente aponta a câmera e a sua loja abre.">
      <QrCode label="QR Code da loja" value={storeUrl} size={220} />
      <AppText variant="button" align="center">
        {formatDisplayUrl(storeUrl)}
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.xs },
  texts: { gap: 2, paddingBottom: spacing.sm },
});
