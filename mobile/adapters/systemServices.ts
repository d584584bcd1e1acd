import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { Services } from '../lib/services';
import { createNetInfoConnectivity } from './netInfoConnectivity';

export function createSystemServices(): Pick<Services, 'clock' | 'createId' | 'storage' | 'connectivity'> {
  return {
    clock: { now: () => Date.now() },
    createId: randomUUID,
    storage: AsyncStorage,
    connectivity: createNetInfoConnectivity(),
  };
}
