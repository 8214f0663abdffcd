import type { Spec as NativeDevice } from 'photo-backup-native/src/NativeDevice';
import type { AppStateStatus } from 'react-native';
import * as v from 'valibot';
import type { Capabilities, Device } from '../ports/device';
import { awaitNativeCall, createUnsubscribe, parseNativeResult } from './nativeBridge';

interface DeviceDependencies {
  nativeDevice: Pick<NativeDevice, 'generateUuid' | 'getAppVersion'>;
  capabilities: Capabilities;
  appState: {
    addEventListener(type: 'change', listener: (state: AppStateStatus) => void): { remove(): void };
  };
  linking: { openSettings(): Promise<void> };
}

export function createDevice({ nativeDevice, capabilities, appState, linking }: DeviceDependencies): Device {
  return {
    capabilities,
    getCurrentTime: () => Date.now(),
    generateUuid: () => parseNativeResult(v.pipe(v.string(), v.uuid()), nativeDevice.generateUuid()),
    getAppVersion: () => parseNativeResult(v.string(), nativeDevice.getAppVersion()),
    openSystemSettings: () => awaitNativeCall(linking.openSettings()),
    onForeground: (listener) =>
      createUnsubscribe(
        appState.addEventListener('change', (state) => {
          if (state === 'active') listener();
        }),
      ),
  };
}
