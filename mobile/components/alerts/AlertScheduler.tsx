import { router } from 'expo-router';
import { useEffect } from 'react';
import { useAlertReconciliation } from '../../lib/alerts/useAlertReconciliation';
import { useSheets } from '../../lib/overlays/sheetContext';
import { routes } from '../../lib/routes';
import { useServices } from '../../lib/servicesContext';

/** Keeps the scheduled alerts equal to the data, and opens the route of a tapped alert. Mount it once. */
export function AlertScheduler(): null {
  const { notifications } = useServices();
  const { closeAllSheets } = useSheets();
  useAlertReconciliation();

  useEffect(
    () =>
      notifications.subscribeToPresses((route) => {
        closeAllSheets();
        // `navigate` would stack a second set of tabs on the open screens.
        if (route === routes.today && router.canDismiss()) router.dismissTo(route);
        else router.navigate(route);
      }),
    [notifications, closeAllSheets],
  );
  return null;
}
