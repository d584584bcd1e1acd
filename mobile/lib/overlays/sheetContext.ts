import { createContext, type ReactElement } from 'react';
import { useRequiredContext } from '../useRequiredContext';

export interface SheetStack {
  /**
   * Shows `sheet`, a component that renders `Sheet` or `ListSheet`, above every screen and any open sheet.
   * Its props are fixed when it opens: pass ids, and read live data with hooks inside it.
   */
  openSheet(sheet: ReactElement): void;
  closeAllSheets(): void;
}

export interface CurrentSheet {
  isClosing: boolean;
  /** True from the call of `closeSheet` on. A tap can arrive before `isClosing` has rendered. */
  isCloseRequested(): boolean;
  closeSheet(): void;
}

export const SheetStackContext = createContext<SheetStack | null>(null);
export const CurrentSheetContext = createContext<CurrentSheet | null>(null);

export function useSheets(): SheetStack {
  return useRequiredContext(SheetStackContext, 'SheetStackContext');
}

/** For a component inside an open sheet. */
export function useCurrentSheet(): CurrentSheet {
  return useRequiredContext(CurrentSheetContext, 'CurrentSheetContext');
}
