import type { Sale } from '@freguesia/domain/documents/sale';
import { getSaleStatus, listInstalmentBalances } from '@freguesia/domain/sales/saleBalance';
import type { ReactElement } from 'react';
import { useCustomer } from '../../lib/account/dataHooks';
import { formatDatePhrase } from '../../lib/ledger/instalmentLabels';
import { formatSaleTitle } from '../../lib/ledger/saleLabels';
import { useSheets } from '../../lib/overlays/sheetContext';
import { useToday } from '../../lib/useToday';
import { SyncBanner } from '../sync/SyncBanner';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { NavigationBar } from '../ui/NavigationBar';
import { Notice } from '../ui/Notice';
import { ScreenLayout, ScrollContent } from '../ui/ScreenLayout';
import { Section } from '../ui/Section';
import { InstalmentRow } from './InstalmentRow';
import { ReceivePaymentSheet } from './ReceivePaymentSheet';
import { SaleBalanceHeader } from './SaleBalanceHeader';
import { SaleProducts } from './SaleProducts';
import { useSaleActions } from './useSaleActions';

/** The screen of one sale or opening balance. */
export function SaleDetail({ sale }: { sale: Sale }): ReactElement {
  const customer = useCustomer(sale.customerId);
  const { openMenu, openReceipt, openCustomerPicker } = useSaleActions(sale);
  const { openSheet } = useSheets();
  const today = useToday();
  const instalments = listInstalmentBalances(sale);

  return (
    <ScreenLayout
      header={
        <NavigationBar
          title={formatSaleTitle(sale, today)}
          trailing={<IconButton icon="more-horizontal" color="accent" label="Mais opções" onPress={openMenu} />}
        />
      }
      footer={
        getSaleStatus(sale) === 'open' ? (
          <Button
            variant="secondary"
            icon="arrow-down-left"
            label="Receber outro valor"
            onPress={() => openSheet(<ReceivePaymentSheet saleId={sale.id} />)}
          />
        ) : (
          <Button variant="secondary" icon="file-text" label="Enviar comprovante" onPress={openReceipt} />
        )
      }
    >
      <ScrollContent>
        <SyncBanner />
        <SaleBalanceHeader sale={sale} />
        {!customer && (
          <Notice
            tone="warning"
            icon="user-x"
            message="A cliente foi excluída."
            action={{ label: 'Escolher outra', onPress: openCustomerPicker }}
          />
        )}
        {instalments.length > 0 && (
          <Section
            title={instalments.length > 1 ? 'Parcelas' : 'Pagamento'}
            trailing={
              <AppText variant="caption" color="subtle">
                Toque para alterar
              </AppText>
            }
          >
            <RowGroup>
              {instalments.map((instalment) => (
                <InstalmentRow key={instalment.instalmentNumber} sale={sale} instalment={instalment} />
              ))}
            </RowGroup>
          </Section>
        )}
        {sale.kind === 'sale' ? (
          <SaleProducts sale={sale} />
        ) : (
          <Notice
            icon="book-open"
            message={`Dívida antiga, anotada ${formatDatePhrase(sale.date, today)}. Não conta como venda nem como lucro.`}
          />
        )}
      </ScrollContent>
    </ScreenLayout>
  );
}
