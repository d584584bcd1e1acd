import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { SaleDetail } from '../../../../components/ledger/SaleDetail';
import { useOpenCharge } from '../../../../components/ledger/useOpenCharge';
import { NotFoundScreen } from '../../../../components/ui/NotFoundScreen';
import { useSale } from '../../../../lib/ledger/ledgerHooks';

/** `?charge=1` opens the charge sheet on arrival. */
export default function SaleDetailScreen(): ReactElement {
  const { saleId, charge } = useLocalSearchParams<{ saleId: string; charge?: string }>();
  const sale = useSale(saleId);
  const openCharge = useOpenCharge();

  const openSaleCharge = useEffectEvent(() => {
    if (sale) openCharge({ saleId });
  });
  useEffect(() => {
    if (charge === '1') openSaleCharge();
  }, [charge]);

  return sale ? <SaleDetail sale={sale} /> : <NotFoundScreen title="Venda não encontrada" />;
}
