import { ACCOUNT_DOCUMENT_ID } from '@freguesia/domain/documents/collections';
import { router, useNavigation } from 'expo-router';
import { useCallback } from 'react';
import { useSignedInAccount } from '../../lib/account/syncHooks';
import type { DebtTarget } from '../../lib/ledger/debts';
import { useSheets } from '../../lib/overlays/sheetContext';
import { getPixDetails, type PixDetails } from '../../lib/pix/pixDetails';
import { routes } from '../../lib/routes';
import type { AccountSync } from '../../lib/sync/syncState';
import { ChargeSheet } from './ChargeSheet';

function readPixDetails(sync: AccountSync): PixDetails | null {
  const account = sync.store.getState().collections.account.get(ACCOUNT_DOCUMENT_ID);
  return account && account.status !== 'deleted' ? getPixDetails(account) : null;
}

/**
 * Returns a function that opens the charge sheet. Without a Pix key it opens the Pix details instead, and the charge
 * opens when the calling screen regains focus with a key saved. Call it inside a screen, not inside a sheet.
 */
export function useOpenCharge(): (target: DebtTarget) => void {
  const { sync } = useSignedInAccount();
  const { openSheet } = useSheets();
  const navigation = useNavigation();

  return useCallback(
    (target) => {
      const pixDetails = readPixDetails(sync);
      if (pixDetails) {
        openSheet(<ChargeSheet target={target} pixDetails={pixDetails} />);
        return;
      }
      // A screen that charges on mount has not had its first focus event yet, so the return is the focus after a blur.
      const removeBlurListener = navigation.addListener('blur', () => {
        removeBlurListener();
        const removeFocusListener = navigation.addListener('focus', () => {
          removeFocusListener();
          const savedDetails = readPixDetails(sync);
          if (savedDetails) openSheet(<ChargeSheet target={target} pixDetails={savedDetails} />);
        });
      });
      router.navigate(routes.pixDetails);
    },
    [navigation, openSheet, sync],
  );
}
