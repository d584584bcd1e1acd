import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useCollection } from '../../lib/account/syncHooks';
import { useOrders } from '../../lib/orders/orderHooks';
import { useShowToast } from '../../lib/overlays/toastContext';
import { useSheets } from '../../lib/overlays/sheetContext';
import { routes } from '../../lib/routes';
import { useServices } from '../../lib/servicesContext';

/** Shows a toast, on any screen, when an order arrives while the app is open. */
export function NewOrderNotifier(): null {
  const { device } = useServices();
  const { closeAllSheets } = useSheets();
  const showToast = useShowToast();
  const orders = useCollection('orders');
  const newOrders = useOrders('new');
  const knownOrders = useRef(orders);

  useEffect(() => {
    const [order, ...otherOrders] = newOrders.filter(({ id }) => !knownOrders.current.has(id));
    knownOrders.current = orders;
    if (!order) return;

    const route = otherOrders.length === 0 ? routes.order(order.id) : routes.orders;
    function openOrders(): void {
      closeAllSheets();
      router.navigate(route);
    }
    device.playSuccessHaptic();
    showToast({
      message:
        otherOrders.length === 0
          ? `Pedido novo de ${order.shopperName}`
          : `Chegaram ${otherOrders.length + 1} pedidos novos`,
      action: { label: 'Ver', onPress: openOrders },
    });
  }, [orders, newOrders, device, showToast, closeAllSheets]);

  return null;
}
