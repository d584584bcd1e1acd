import type { CatalogProduct } from '@freguesia/domain/catalogProduct';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCatalog, useCustomer, useCustomerSales } from '../../lib/account/dataHooks';
import { useAssistant } from '../../lib/assistant/useAssistant';
import { useShareProduct } from '../../lib/catalog/useShareProduct';
import { useCurrentSheet } from '../../lib/overlays/sheetContext';
import { routes } from '../../lib/routes';
import { spacing } from '../../lib/theme';
import { useRequestOnMount } from '../../lib/useRequestOnMount';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { MoneyText } from '../ui/MoneyText';
import { Notice } from '../ui/Notice';
import { ProductPhoto } from '../ui/ProductPhoto';
import { Sheet } from '../ui/Sheet';
import { AssistantFailure } from './AssistantFailure';
import { AssistantLoading } from './AssistantLoading';

interface Suggestion {
  product: CatalogProduct;
  reason: string;
}

export function SuggestionSheet({ customerId }: { customerId: string }): ReactElement {
  const requestAssistance = useAssistant();
  const catalog = useCatalog();
  const hasPurchases = useCustomerSales(customerId).some((sale) => sale.lines.length > 0);

  async function requestSuggestion(): Promise<Suggestion | { errorCode: string }> {
    if (!hasPurchases) return { errorCode: 'noPurchases' };
    const reply = await requestAssistance({ kind: 'suggestion', customerId });
    if ('errorCode' in reply) return reply;
    const product = catalog.get(reply.productRef);
    return product ? { product, reason: reply.reason } : { errorCode: 'assistantFailed' };
  }
  const { result, retry } = useRequestOnMount(requestSuggestion);

  if (result && 'errorCode' in result) {
    return (
      <Sheet>
        <AssistantFailure errorCode={result.errorCode} onRetry={retry} />
      </Sheet>
    );
  }
  return (
    <Sheet title="Sugestão de produto" subtitle="Escolhido no seu catálogo, pelo que ela já comprou.">
      {result ? <SuggestedProduct {...result} customerId={customerId} /> : <AssistantLoading />}
    </Sheet>
  );
}

function SuggestedProduct({ product, reason, customerId }: Suggestion & { customerId: string }): ReactElement {
  const { closeSheet } = useCurrentSheet();
  const customer = useCustomer(customerId);
  const shareProduct = useShareProduct();

  function sellProduct(): void {
    closeSheet();
    router.navigate(routes.newSale({ customerId, productRefs: [product.productRef] }));
  }

  return (
    <>
      <Card>
        <View style={styles.product}>
          <ProductPhoto url={product.thumbnailUrl} size={96} />
          <View style={styles.texts}>
            {product.brand ? (
              <AppText variant="overline" color="muted">
                {product.brand}
              </AppText>
            ) : null}
            <AppText variant="section">{product.name}</AppText>
            <MoneyText variant="input" amountCents={product.priceCents} />
          </View>
        </View>
        <Notice icon="zap" message={reason} />
      </Card>
      <ButtonRow>
        <Button
          icon="message-circle"
          label="Enviar no WhatsApp"
          onPress={() => shareProduct(product, customer?.phone)}
        />
        <Button variant="secondary" label="Vender" onPress={sellProduct} />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  product: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
