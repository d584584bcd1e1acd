/* eslint-disable @typescript-eslint/no-require-imports -- A static import would evaluate both entries on each platform. */
import '@expo/metro-runtime';
import { Platform } from 'react-native';

if (Platform.OS === 'web') {
  require('./preview/browserEntry');
} else {
  require('./phoneEntry');
}
