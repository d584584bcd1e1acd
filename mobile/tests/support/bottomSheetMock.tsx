import { useImperativeHandle, useState, type PropsWithChildren, type Ref } from 'react';
import { ScrollView, TextInput, View, type ScrollViewProps } from 'react-native';

type BottomSheetProps = PropsWithChildren<{ ref?: Ref<unknown>; enablePanDownToClose?: boolean; onClose?(): void }>;

/**
 * Renders its content until it is closed, whereas the library's own mock always renders it.
 * `fireEvent(screen.getByTestId('bottom-sheet'), 'accessibilityEscape')` stands in for dragging it down.
 */
export default function BottomSheet({ ref, children, enablePanDownToClose, onClose }: BottomSheetProps) {
  const [isOpen, setIsOpen] = useState(true);

  function closeSheet() {
    setIsOpen(false);
    onClose?.();
  }
  useImperativeHandle(ref, () => ({ close: closeSheet, forceClose: closeSheet }));

  if (!isOpen) return null;
  return (
    <View testID="bottom-sheet" onAccessibilityEscape={enablePanDownToClose ? closeSheet : undefined}>
      {children}
    </View>
  );
}

export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;

const renderScrollView = (props: ScrollViewProps) => <ScrollView {...props} />;
export const useBottomSheetScrollableCreator = () => renderScrollView;
