import {
  useEffect,
  useMemo,
  useRef,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import {
  CurrentSheetContext,
  SheetStackContext,
  type CurrentSheet,
  type SheetStack,
} from '../../lib/overlays/sheetContext';
import { useShowToast } from '../../lib/overlays/toastContext';
import { SHEET_ANIMATION_MS } from './SheetFrame';

interface SheetEntry {
  id: number;
  element: ReactElement;
  isClosing: boolean;
}

/** Holds the open sheets, and renders them above `children`. */
export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  const [entries, setEntries] = useState<SheetEntry[]>([]);
  const nextId = useRef(0);
  const showToast = useShowToast();
  const topEntry = entries.filter((entry) => !entry.isClosing).pop();

  const sheetStack = useMemo<SheetStack>(
    () => ({
      openSheet(element) {
        Keyboard.dismiss();
        // An earlier toast would cover the sheet's buttons.
        showToast(null);
        const newEntry = { id: nextId.current++, element, isClosing: false };
        // A double tap asks for the same sheet twice.
        const isDuplicate = (entry: SheetEntry): boolean => !entry.isClosing && entry.element.type === element.type;
        setEntries((current) => (current.some(isDuplicate) ? current : [...current, newEntry]));
      },
      closeAllSheets: () => setEntries((current) => current.map((entry) => ({ ...entry, isClosing: true }))),
    }),
    [showToast],
  );

  return (
    <SheetStackContext value={sheetStack}>
      <View collapsable={false} aria-hidden={topEntry !== undefined} style={styles.screens}>
        {children}
      </View>
      {entries.map((entry) => (
        <SheetLayer key={entry.id} entry={entry} isTop={entry === topEntry} setEntries={setEntries} />
      ))}
    </SheetStackContext>
  );
}

interface SheetLayerProps {
  entry: SheetEntry;
  isTop: boolean;
  setEntries: Dispatch<SetStateAction<SheetEntry[]>>;
}

function SheetLayer({ entry: { id, element, isClosing }, isTop, setEntries }: SheetLayerProps): ReactElement {
  const isCloseRequestedRef = useRef(false);
  const currentSheet = useMemo<CurrentSheet>(
    () => ({
      isClosing,
      isCloseRequested: () => isCloseRequestedRef.current,
      closeSheet() {
        isCloseRequestedRef.current = true;
        Keyboard.dismiss();
        setEntries((current) => current.map((entry) => (entry.id === id ? { ...entry, isClosing: true } : entry)));
      },
    }),
    [id, isClosing, setEntries],
  );

  useEffect(() => {
    if (!isClosing) return;
    const removeEntry = (): void => setEntries((current) => current.filter((entry) => entry.id !== id));
    const timeoutId = setTimeout(removeEntry, SHEET_ANIMATION_MS);
    return () => clearTimeout(timeoutId);
  }, [id, isClosing, setEntries]);

  // A flattened layer would let taps through, and its native views would be reattached when it hides or closes.
  return (
    <View
      collapsable={false}
      role="dialog"
      aria-hidden={!isTop}
      style={[StyleSheet.absoluteFill, isClosing && styles.closing]}
    >
      <CurrentSheetContext value={currentSheet}>{element}</CurrentSheetContext>
    </View>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  // Absorbs the second tap of a double tap, which would hit the sheet's button again or the screen under it.
  closing: { pointerEvents: 'box-only' },
});
