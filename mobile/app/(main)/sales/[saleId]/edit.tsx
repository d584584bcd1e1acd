import type { Sale } from '@freguesia/domain/documents/sale';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { SaleFormScreen } from '../../../../components/saleForm/SaleFormScreen';
import { NotFoundScreen } from '../../../../components/ui/NotFoundScreen';
import { useCollection } from '../../../../lib/account/syncHooks';
import { navigateBack } from '../../../../lib/navigateBack';
import { useShowToast } from '../../../../lib/overlays/toastContext';
import { buildEditDraft } from '../../../../lib/saleForm/initialDrafts';
import { buildEditSaleMutation } from '../../../../lib/saleForm/saleFormMutations';
import { useSaleForm } from '../../../../lib/saleForm/useSaleForm';
import { findLiveDocument } from '../../../../lib/selectors/liveDocuments';

export default function EditSaleScreen(): ReactElement {
  const { saleId } = useLocalSearchParams<{ saleId: string }>();
  // Read once: the edit is what she changes from this version, and it is applied to the latest one.
  const [sale] = useState(findLiveDocument(useCollection('sales'), saleId));
  return sale?.kind === 'sale' ? <EditSaleForm sale={sale} /> : <NotFoundScreen title="Venda não encontrada" />;
}

function EditSaleForm({ sale }: { sale: Sale }): ReactElement {
  const showToast = useShowToast();
  const form = useSaleForm({
    editedSale: sale,
    buildInitialDraft: () => buildEditDraft(sale),
    buildMutation: (draft, context) => buildEditSaleMutation(draft, sale, context),
    onSaved() {
      navigateBack();
      showToast({ message: 'Venda corrigida' });
    },
  });
  return <SaleFormScreen title="Editar venda" form={form} />;
}
