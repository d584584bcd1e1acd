import { useCollection } from '../account/syncHooks';
import { selectDebt, type Debt, type DebtTarget } from './debts';

export function useDebt(target: DebtTarget): Debt {
  return selectDebt({ sales: useCollection('sales'), customers: useCollection('customers') }, target);
}
