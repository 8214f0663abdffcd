import { createEditedPhoto, createLivePhoto, createPhoto } from '../support/assets';
import { createTemporaryDirectory } from '../support/cleanup';
import { SyncCommand } from './syncCommand';

let command: SyncCommand;

beforeEach(() => {
  command = new SyncCommand();
});

test('copies every album except All Photos and prints the summary', async () => {
  command.writeLibrary({ Trip: [createPhoto('IMG_1')], Home: [createPhoto('IMG_2')] });

  const { exitCode, summary } = await command.run();

  expect(command.destination.listFiles()).toEqual(['Home/IMG_2.HEIC', 'Trip/IMG_1.HEIC']);
  expect(exitCode).toBe(0);
  expect(summary).toEqual<Record<string, unknown>>({
    state: 'completed',
    copiedCount: 2,
    skippedCount: 0,
    failedCount: 0,
    cloudOnlyCount: 0,
    flaggedCount: 0,
    deletedCount: 0,
    durationMs: expect.any(Number),
  });
});

test('without library.json, each subdirectory is an album', async () => {
  command.library.writeFile('Trip/IMG_1.HEIC', 'still');
  command.library.writeFile('Trip/IMG_1.MOV', 'motion');

  const { summary } = await command.run();

  expect(summary).toMatchObject({ copiedCount: 1 });
  expect(command.destination.readFiles()).toEqual({ 'Trip/IMG_1.HEIC': 'still', 'Trip/IMG_1.MOV': 'motion' });
});

test('--album-id enables exactly the given albums', async () => {
  command.writeLibrary({ Trip: [createPhoto('IMG_1')], Home: [createPhoto('IMG_2')] });

  await command.run('--album-id', 'ALL', '--album-id', 'Home');

  expect(command.destination.listFiles()).toEqual([
    'All Photos/2024/06/IMG_1.HEIC',
    'All Photos/2024/06/IMG_2.HEIC',
    'Home/IMG_2.HEIC',
  ]);
});

test('the export options apply to one run only', async () => {
  command.writeLibrary({ Trip: [createLivePhoto('IMG_1'), createEditedPhoto('IMG_2')] });
  await command.run('--no-live-photo-video', '--no-edited-versions');
  expect(command.destination.listFiles()).toEqual(['Trip/IMG_1.HEIC', 'Trip/IMG_2.HEIC']);

  await command.run();

  expect(command.destination.listFiles()).toHaveLength(5);
});

test('a cloud-only item is copied only with --allow-cloud-download', async () => {
  command.writeLibrary({ Trip: [createPhoto('IMG_1', { isCloudOnly: true })] });

  expect((await command.run()).summary).toMatchObject({ copiedCount: 0, cloudOnlyCount: 1 });
  expect((await command.run('--allow-cloud-download')).summary).toMatchObject({
    copiedCount: 1,
    cloudOnlyCount: 0,
  });
});

test('a removed item is flagged, and deleted only with --auto-cleanup', async () => {
  command.writeLibrary({ Trip: [createPhoto('IMG_1'), createPhoto('IMG_2')] });
  await command.run();
  command.writeLibrary({ Trip: [createPhoto('IMG_1')] });

  expect((await command.run()).summary).toMatchObject({ flaggedCount: 1, deletedCount: 0 });
  expect((await command.run('--auto-cleanup')).summary).toMatchObject({ flaggedCount: 0, deletedCount: 1 });
});

test('--deep-compare repairs a corrupted file', async () => {
  command.writeLibrary({ Trip: [createPhoto('IMG_1', { content: 'original' })] });
  await command.run();
  command.destination.corruptFile('Trip/IMG_1.HEIC');

  await command.run('--deep-compare');

  expect(command.destination.readFile('Trip/IMG_1.HEIC')).toBe('original');
});

test("a new data directory continues the other installation's backup", async () => {
  command.writeLibrary({ Trip: [createPhoto('IMG_1')] });
  await command.run();
  command.dataDirectory = createTemporaryDirectory();

  const { summary } = await command.run();

  expect(summary).toMatchObject({ state: 'completed', copiedCount: 0, skippedCount: 1 });
});

test('a missing source file fails its item, and the exit status is still 0', async () => {
  command.writeLibrary({ Trip: [createPhoto('IMG_1'), createPhoto('IMG_2')] });
  command.library.deletePath('media/IMG_1-photo');

  const { exitCode, summary, standardError } = await command.run();

  expect({ exitCode, summary }).toMatchObject({ exitCode: 0, summary: { copiedCount: 1, failedCount: 1 } });
  expect(standardError).toContain('Trip/IMG_1.HEIC: sourceUnreadable');
});

test('denied access prints a failed summary and exits with 1', async () => {
  command.writeLibrary({ Trip: [createPhoto('IMG_1')] }, 'denied');

  const { exitCode, summary, standardError } = await command.run();

  expect({ exitCode, summary }).toMatchObject({ exitCode: 1, summary: { state: 'failed' } });
  expect(standardError).toContain('permissionDenied');
});

test.each([
  [['--dry-run'], "Unknown option '--dry-run'"],
  [['--album-id', 'Rome'], '--album-id=Rome is unknown; expected ALL, Trip'],
  [['--destination-directory', 'no-such-directory'], 'no-such-directory is not an existing directory'],
])('%j is refused before anything is written', async (options, expectedMessage) => {
  command.writeLibrary({ Trip: [createPhoto('IMG_1')] });

  const { exitCode, standardError } = await command.run(...options);

  expect(exitCode).toBe(1);
  expect(standardError).toContain(expectedMessage);
  expect(command.destination.listAllFiles()).toEqual([]);
});
