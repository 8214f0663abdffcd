import payloads from '../../modules/photo-backup/ios/Tests/payloads.json';
import { createNativeError, createNativeEvent, stubMethod } from '../../test/native/nativeStubs';
import type { Drive } from '../ports/drive';
import { createDrive } from './drive';

function setUpDrive() {
  const connectionChange = createNativeEvent<undefined>();
  const nativeDrive = {
    pickDirectory: stubMethod(),
    resolveBookmark: stubMethod(),
    releaseHandle: stubMethod(),
    releaseBookmark: stubMethod(),
    getVolumeInfo: stubMethod(),
    getFreeSpace: stubMethod(),
    listDirectory: stubMethod(),
    createDirectory: stubMethod(),
    moveFile: stubMethod(),
    flushFile: stubMethod(),
    deleteFile: stubMethod(),
    setFileDates: stubMethod(),
    hashFile: stubMethod(),
    cancelRequest: stubMethod(),
    readTextFile: stubMethod(),
    writeTextFile: stubMethod(),
    getFileThumbnailUri: stubMethod(),
    openInFileBrowser: stubMethod(),
    onConnectionChange: connectionChange.subscribe,
  };
  return { drive: createDrive(nativeDrive), nativeDrive, connectionChange };
}

type MethodName = Exclude<keyof Drive, 'onConnectionChange'>;

const CALLS: [MethodName, unknown[], unknown][] = [
  ['pickDirectory', [], 'bookmark'],
  ['resolveBookmark', ['bookmark'], payloads.resolvedBookmark],
  ['releaseHandle', ['handle'], undefined],
  ['releaseBookmark', ['bookmark'], undefined],
  ['getVolumeInfo', ['handle'], payloads.volumeInfo],
  ['getFreeSpace', ['handle'], 0],
  ['listDirectory', ['handle', 'Trip'], payloads.directoryEntries],
  ['createDirectory', ['handle', 'Trip'], undefined],
  ['moveFile', ['handle', 'source', 'target'], undefined],
  ['flushFile', ['handle', 'a.jpg'], undefined],
  ['deleteFile', ['handle', 'a.jpg'], undefined],
  ['setFileDates', ['handle', 'a.jpg', 1000], false],
  ['hashFile', ['request', 'handle', 'a.jpg'], payloads.fileDigest],
  ['cancelRequest', ['request'], undefined],
  ['readTextFile', ['handle', 'a.json', 10], ''],
  ['writeTextFile', ['handle', 'a.json', '{}'], undefined],
  ['getFileThumbnailUri', ['handle', 'a.jpg', 200], 'file:///a.jpg'],
  ['openInFileBrowser', ['handle'], undefined],
];

test.each(CALLS)('%s passes its arguments in order and returns the result', async (name, values, result) => {
  const { drive, nativeDrive } = setUpDrive();
  nativeDrive[name].mockResolvedValue(result);

  await expect(Reflect.apply(drive[name].bind(drive), null, values)).resolves.toEqual(result);
  expect(nativeDrive[name]).toHaveBeenCalledWith(...values);
});

test.each(CALLS)('%s rejects with an AppError', async (name, values) => {
  const { drive, nativeDrive } = setUpDrive();
  nativeDrive[name].mockRejectedValue(createNativeError('driveUnavailable', 'handle=handle'));

  await expect(Reflect.apply(drive[name].bind(drive), null, values)).rejects.toMatchObject({
    name: 'AppError',
    code: 'driveUnavailable',
  });
});

test.each([null, undefined])('a picker result of %s means that the user cancelled', async (result) => {
  const { drive, nativeDrive } = setUpDrive();
  nativeDrive.pickDirectory.mockResolvedValue(result);

  expect(await drive.pickDirectory()).toBeNull();
});

test('unknown free space stays null', async () => {
  const { drive, nativeDrive } = setUpDrive();
  nativeDrive.getFreeSpace.mockResolvedValue(null);

  expect(await drive.getFreeSpace('handle')).toBeNull();
});

test('rejects a digest whose hash is not a lowercase SHA-256', async () => {
  const { drive, nativeDrive } = setUpDrive();
  nativeDrive.hashFile.mockResolvedValue({ byteSize: 1, contentHash: 'A'.repeat(64) });

  await expect(drive.hashFile('request', 'handle', 'a.jpg')).rejects.toMatchObject({
    code: 'invalidPayload',
  });
});

test('reports connection changes until the listener unsubscribes', () => {
  const { drive, connectionChange } = setUpDrive();
  const listener = jest.fn();
  const unsubscribe = drive.onConnectionChange(listener);

  connectionChange.emit(undefined);
  unsubscribe();
  connectionChange.emit(undefined);

  expect(listener).toHaveBeenCalledTimes(1);
});
