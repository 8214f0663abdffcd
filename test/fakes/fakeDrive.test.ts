import { existsSync, rmSync } from 'node:fs';
import { createPhoto } from '../support/assets';
import { TestPhone } from '../support/testPhone';

async function openDrive() {
  const phone = new TestPhone({ assets: [createPhoto('IMG_1', { content: 'abc' })] });
  const { drive, photoLibrary } = phone.fakes;
  const bookmark = (await drive.pickDirectory()) ?? '';
  const { handle } = await drive.resolveBookmark(bookmark);
  const request = {
    requestId: 'request-1',
    assetId: 'IMG_1',
    kind: 'photo',
    isNetworkAllowed: false,
  } as const;
  const exportPhoto = (relativePath: string) => photoLibrary.exportResource(request, handle, relativePath);
  return { drive, volume: phone.volume, files: phone.files, bookmark, handle, exportPhoto };
}

test('an export returns the size and SHA-256 of the file that it wrote', async () => {
  const { files, exportPhoto } = await openDrive();

  const digest = await exportPhoto('a.jpg');

  expect(files.readFiles()).toEqual({ 'a.jpg': 'abc' });
  expect(digest).toEqual({
    byteSize: 3,
    contentHash: 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  });
});

test('refuses to move a file onto a name that differs only by case', async () => {
  const { drive, files, handle, exportPhoto } = await openDrive();
  await exportPhoto('a.jpg');
  files.writeFile('b.jpg', 'other');

  await expect(drive.moveFile(handle, 'a.jpg', 'B.JPG')).rejects.toMatchObject({ code: 'alreadyExists' });
});

test('finds its own files by another case in a directory that is large enough to be cached', async () => {
  const { exportPhoto } = await openDrive();
  for (let index = 0; index < 50; index += 1) await exportPhoto(`photo-${index}.jpg`);

  await expect(exportPhoto('PHOTO-49.JPG')).rejects.toMatchObject({ code: 'alreadyExists' });
});

test('resolves a directory by another case and normalization', async () => {
  const { files, exportPhoto } = await openDrive();
  files.writeFile('Café/notes.txt', 'notes');

  await exportPhoto('CAFÉ/a.jpg'.normalize('NFD'));

  expect(files.listFiles()).toEqual(['Café/a.jpg', 'Café/notes.txt']);
});

test.each(['../a.jpg', '/a.jpg', 'a/../../b.jpg', 'a:b.jpg', 'a.'])(
  'rejects the path %s',
  async (relativePath) => {
    const { exportPhoto } = await openDrive();

    await expect(exportPhoto(relativePath)).rejects.toMatchObject({ code: 'invalidPath' });
  },
);

test('does not create a root directory that is gone', async () => {
  const { drive, volume, handle } = await openDrive();
  rmSync(volume.directory, { recursive: true });

  await expect(drive.createDirectory(handle, 'Trip')).rejects.toMatchObject({ code: 'notFound' });
  expect(existsSync(volume.directory)).toBe(false);
});

test('an unplug between a rename and its flush leaves an empty file', async () => {
  const { drive, volume, files, handle, exportPhoto } = await openDrive();
  await exportPhoto('a.partial');
  volume.onBeforeFlush = () => {
    volume.unplug();
  };

  await expect(drive.moveFile(handle, 'a.partial', 'a.jpg')).rejects.toMatchObject({
    code: 'driveUnavailable',
  });
  expect(files.readFiles()).toEqual({ 'a.jpg': '' });
});

test('an unplug keeps a file that was moved and flushed', async () => {
  const { drive, volume, files, handle, exportPhoto } = await openDrive();
  await exportPhoto('a.partial');
  await drive.moveFile(handle, 'a.partial', 'a.jpg');

  volume.unplug();

  expect(files.readFiles()).toEqual({ 'a.jpg': 'abc' });
});

test('a handle stays invalid after the drive is plugged in again', async () => {
  const { drive, volume, handle } = await openDrive();

  volume.unplug();
  volume.plug();

  await expect(drive.listDirectory(handle, '')).rejects.toMatchObject({ code: 'driveUnavailable' });
});

test('a released bookmark is stale', async () => {
  const { drive, bookmark } = await openDrive();

  await drive.releaseBookmark(bookmark);

  await expect(drive.resolveBookmark(bookmark)).rejects.toMatchObject({ code: 'bookmarkStale' });
});

test.each([
  [{ freeByteCount: 2 }, 'driveFull'],
  [{ maxFileByteSize: 2 }, 'fileTooLarge'],
  [{ maxDirectoryEntryCount: 0 }, 'directoryFull'],
  [{ isReadOnly: true }, 'notWritable'],
])('with %j, an export of 3 bytes rejects with %s', async (volumeFields, code) => {
  const { volume, exportPhoto } = await openDrive();
  Object.assign(volume, volumeFields);

  await expect(exportPhoto('a.jpg')).rejects.toMatchObject({ code });
});

test('writeTextFile replaces the previous text and leaves no partial file', async () => {
  const { drive, files, handle } = await openDrive();
  await drive.writeTextFile(handle, 'list.txt', 'first');

  await drive.writeTextFile(handle, 'list.txt', 'second');

  expect(files.readFiles()).toEqual({ 'list.txt': 'second' });
});
