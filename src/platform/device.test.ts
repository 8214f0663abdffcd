import type { AppStateStatus } from 'react-native';
import { createNativeEvent, stubMethod } from '../../test/native/nativeStubs';
import { IOS_CAPABILITIES } from '../ports/device';
import { createDevice } from './device';

function setUpDevice() {
  const appStateChange = createNativeEvent<AppStateStatus>();
  const nativeDevice = { generateUuid: stubMethod(), getAppVersion: stubMethod('2.0.0') };
  const device = createDevice({
    nativeDevice,
    capabilities: IOS_CAPABILITIES,
    appState: { addEventListener: (_type, listener) => appStateChange.subscribe(listener) },
    linking: { openSettings: stubMethod() },
  });
  return { device, nativeDevice, appStateChange };
}

test('reports the foreground only when the app becomes active', () => {
  const { device, appStateChange } = setUpDevice();
  const listener = jest.fn();
  device.onForeground(listener);

  appStateChange.emit('inactive');
  appStateChange.emit('background');
  appStateChange.emit('active');

  expect(listener).toHaveBeenCalledTimes(1);
});

test('returns the native UUID', async () => {
  const { device, nativeDevice } = setUpDevice();
  nativeDevice.generateUuid.mockResolvedValue('e621e1f8-c36c-495a-93fc-0c247a3e6e5f');

  expect(await device.generateUuid()).toBe('e621e1f8-c36c-495a-93fc-0c247a3e6e5f');
});

test('rejects an id that is not a UUID', async () => {
  const { device, nativeDevice } = setUpDevice();
  nativeDevice.generateUuid.mockResolvedValue('');

  await expect(device.generateUuid()).rejects.toMatchObject({ code: 'invalidPayload' });
});
