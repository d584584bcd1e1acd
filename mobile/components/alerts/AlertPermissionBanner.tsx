import type { ReactElement } from 'react';
import { useAlertPermission } from '../../lib/alerts/useAlertPermission';
import { useServices } from '../../lib/servicesContext';
import { Notice } from '../ui/Notice';

/** Opens the system's settings when the permission is denied, and shows nothing otherwise. */
export function AlertPermissionBanner(): ReactElement | null {
  const { device } = useServices();
  const { permission } = useAlertPermission();
  if (permission !== 'denied') return null;

  return (
    <Notice
      tone="warning"
      icon="bell-off"
      message="Os avisos estão bloqueados neste celular."
      action={{ label: 'Ativar', onPress: () => device.openSystemSettings() }}
    />
  );
}
