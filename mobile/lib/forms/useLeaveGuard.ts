import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import type { ConfirmationRequest } from '../services';
import { useServices } from '../servicesContext';

export const DISCARD_CHANGES_REQUEST: ConfirmationRequest = {
  title: 'Sair sem salvar?',
  message: 'O que você preencheu aqui será perdido.',
  confirmLabel: 'Sair sem salvar',
  cancelLabel: 'Continuar aqui',
  isDestructive: true,
};

/** Asks before the screen is left while `hasChanges`. Call `allowLeaving` after a save, before navigating. */
export function useLeaveGuard(hasChanges: boolean): { allowLeaving(): void } {
  const navigation = useNavigation();
  const { device } = useServices();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isLeavingAllowed.current || (await device.requestConfirmation(DISCARD_CHANGES_REQUEST))) {
      navigation.dispatch(data.action);
    }
  });

  return {
    allowLeaving() {
      isLeavingAllowed.current = true;
    },
  };
}
