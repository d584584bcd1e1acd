import type { Order } from '@freguesia/domain/documents/order';
import { formatMoney } from '@freguesia/domain/money';
import { router } from 'expo-router';
import { useState } from 'react';
import { useCatalog } from '../account/dataHooks';
import { useSignedInAccount } from '../account/syncHooks';
import { navigateBack } from '../navigateBack';
import { useShowToast } from '../overlays/toastContext';
import { routes, type NewSaleParameters } from '../routes';
import { useServices } from '../servicesContext';
import { useToday } from '../useToday';
import { buildNewDraft, buildOrderDraft } from './initialDrafts';
import { previewInstalments } from './previewInstalments';
import { calculateDraftTotalCents } from './saleDraft';
import { buildCreateSaleMutation } from './saleFormMutations';
import { useSaleForm, type SaleForm } from './useSaleForm';

/** With `order`, the form converts it, and then offers the charge. */
export function useNewSaleForm(parameters: NewSaleParameters, order: Order | null): SaleForm {
  const { createId } = useServices();
  const { sync } = useSignedInAccount();
  const catalog = useCatalog();
  const today = useToday();
  const showToast = useShowToast();
  // One id for the life of the form, so that it cannot create two sales.
  const [saleId] = useState(() => order?.id ?? createId());

  return useSaleForm({
    editedSale: null,
    buildInitialDraft() {
      const context = { collections: sync.store.getState().collections, catalog, today };
      return order ? buildOrderDraft(order, context) : buildNewDraft(parameters, context);
    },
    buildMutation: (draft, context) => buildCreateSaleMutation(draft, { saleId, orderId: order?.id ?? null }, context),
    onSaved(draft) {
      const saleRoute = routes.sale(saleId);
      if (order)
        return router.replace(previewInstalments(draft, null).length > 0 ? `${saleRoute}?charge=1` : saleRoute);
      navigateBack();
      showToast({
        message: `Venda de ${formatMoney(calculateDraftTotalCents(draft))} salva`,
        action: { label: 'Ver', onPress: () => router.navigate(saleRoute) },
      });
    },
  });
}
