import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Alert, Linking } from 'react-native';
import type { DeviceService } from '../lib/services';

export const nativeDevice: DeviceService = {
  requestConfirmation({ title, message, confirmLabel, cancelLabel = 'Cancelar', isDestructive }) {
    return new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          { text: confirmLabel, style: isDestructive ? 'destructive' : 'default', onPress: () => resolve(true) },
        ],
        // Android also closes the dialog on the back button or a tap outside it.
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    });
  },
  openSystemSettings: () => Linking.openSettings(),
  playSuccessHaptic() {
    // A missed vibration needs no handling: the screen shows the same result.
    notificationAsync(NotificationFeedbackType.Success).catch(() => {});
  },
};
