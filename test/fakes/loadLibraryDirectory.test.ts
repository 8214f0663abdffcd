import sharp from 'sharp';
import { groupMediaFiles } from '../../dev/fakes/library/groupMediaFiles';
import { loadLibraryDirectory } from '../../dev/fakes/library/loadLibraryDirectory';
import { createTemporaryDirectory } from '../support/cleanup';
import { DriveFiles } from '../support/driveFiles';

function createAtom(type: string, content: Buffer): Buffer {
  const header = Buffer.from(`0000${type}`);
  header.writeUInt32BE(header.length + content.length);
  return Buffer.concat([header, content]);
}

/** A movie whose header says: created at 2020-01-01T00:00:00Z, 3 seconds long. */
function createMovie(metadataText: string): Buffer {
  const header = Buffer.alloc(100);
  header.writeUInt32BE((Date.UTC(2020, 0, 1) - Date.UTC(1904, 0, 1)) / 1000, 4);
  header.writeUInt32BE(600, 12);
  header.writeUInt32BE(1800, 16);
  const children = [createAtom('mvhd', header), createAtom('meta', Buffer.from(metadataText))];
  return Buffer.concat([createAtom('mdat', Buffer.alloc(50)), createAtom('moov', Buffer.concat(children))]);
}

function loadFiles(contentsByPath: Record<string, string | Buffer>) {
  const files = new DriveFiles(createTemporaryDirectory());
  for (const [relativePath, content] of Object.entries(contentsByPath))
    files.writeFile(relativePath, content);
  return loadLibraryDirectory(files.directory);
}

test.each([
  [['a.HEIC', 'A.mov'], [['photo', 'pairedVideo']]],
  [['a.DNG', 'a.JPG'], [['photo', 'alternatePhoto']]],
  [['a.AAE', 'a_edited.jpg', 'a.HEIC'], [['photo', 'adjustmentData', 'editedPhoto']]],
  [['a.mov', 'a_edited.mov'], [['video', 'editedVideo']]],
  [
    ['a.HEIC', 'a.JPG'],
    [['photo'], ['photo']],
  ],
  [
    ['a.JPG', 'a.mp4'],
    [['photo'], ['video']],
  ],
  [
    ['one/a.JPG', 'two/a.mov'],
    [['photo'], ['video']],
  ],
  [['a_edited.jpg', 'b.AAE', 'notes.txt'], [['photo']]],
])('groups %j as %j', (sourcePaths, expectedKinds) => {
  const groups = groupMediaFiles(sourcePaths);

  expect(groups.map((group) => group.map(({ kind }) => kind))).toEqual(expectedKinds);
});

test('each subdirectory is an album of the visible media files below it', async () => {
  const library = await loadFiles({
    'Trip/a.jpg': 'a',
    'Trip/day/b.jpg': 'b',
    'Trip/._a.jpg': '',
    'c.jpg': 'c',
  });

  expect(library.albums).toEqual([{ id: 'Trip', title: 'Trip', assetIds: ['Trip/a.jpg', 'Trip/day/b.jpg'] }]);
});

test('a photo takes its date from EXIF, with the offset', async () => {
  const jpeg = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .withExif({ IFD2: { DateTimeOriginal: '2021:08:06 11:32:22', OffsetTimeOriginal: '-07:00' } })
    .jpeg()
    .toBuffer();

  const library = await loadFiles({ 'a.jpg': jpeg });

  expect(library.assets).toMatchObject([{ creationDate: '2021-08-06T18:32:22.000Z' }]);
});

test('a video takes its date and duration from the movie header', async () => {
  const library = await loadFiles({ 'a.mov': createMovie('') });

  expect(library.assets).toMatchObject([{ creationDate: '2020-01-01T00:00:00.000Z', durationMs: 3000 }]);
});

test("Apple's capture date wins over the movie header", async () => {
  const movie = createMovie('com.apple.quicktime.creationdate data 2019-05-26T09:27:06-0500');

  const library = await loadFiles({ 'a.mov': movie });

  expect(library.assets).toMatchObject([{ creationDate: '2019-05-26T14:27:06.000Z' }]);
});

test.each(['a.jpg', 'a.mov'])('%s without metadata is undated', async (fileName) => {
  const library = await loadFiles({ [fileName]: 'neither an image nor a movie' });

  expect(library.assets).toMatchObject([{ creationDate: null }]);
});

test.each([
  ['{', /Invalid JSON/],
  ['{"permission":"full","albums":[],"assets":[{"id":1}]}', /Expected string.* at assets\.0\.id/],
  [
    '{"permission":"full","albums":[{"id":"a","title":"A","assetIds":["x"]}],"assets":[]}',
    /unknown asset id=x/,
  ],
])('names the defect of the library.json %s', async (text, expectedMessage) => {
  await expect(loadFiles({ 'library.json': text })).rejects.toThrow(expectedMessage);
});
