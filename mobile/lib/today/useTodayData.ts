import { useCatalog } from '../account/dataHooks';
import { useSyncState } from '../account/syncHooks';
import { useToday } from '../useToday';
import { selectTodayData, type TodayData } from './todayData';

export function useTodayData(): TodayData {
  const collections = useSyncState((state) => state.collections);
  return selectTodayData(collections, useCatalog(), useToday());
}
