import { mkdirSync, watch } from 'node:fs';
import { createPhotos, getDefaultContent } from '../support/assets';
import { SyncCommand } from './syncCommand';

/** Kills the command once the album's directory has changed `changeCount` times. */
async function runUntilKilled(command: SyncCommand, changeCount: number): Promise<void> {
  const { child, result } = command.start();
  let remainingCount = changeCount;
  const watcher = watch(command.destination.getPath('Trip'), () => {
    remainingCount -= 1;
    if (remainingCount === 0) child.kill('SIGKILL');
  });
  await result.finally(() => {
    watcher.close();
  });
  expect(child.signalCode).toBe('SIGKILL');
}

test('converges after being killed several times while it copies', async () => {
  const command = new SyncCommand();
  const photos = createPhotos(400);
  command.writeLibrary({ Trip: photos });
  mkdirSync(command.destination.getPath('Trip'));
  for (const changeCount of [1, 7, 22, 49]) await runUntilKilled(command, changeCount);
  const finishedCount = command.destination
    .listFiles()
    .filter((filePath) => filePath.endsWith('.HEIC')).length;

  const { summary } = await command.run();

  expect(summary).toMatchObject({
    state: 'completed',
    copiedCount: 400 - finishedCount,
    skippedCount: finishedCount,
  });
  expect(command.destination.readFiles()).toEqual(
    Object.fromEntries(photos.map(({ id }) => [`Trip/${id}.HEIC`, getDefaultContent(id)])),
  );
});
