import { loadLibraryDirectory } from '../fakes/library/loadLibraryDirectory';
import { parseOptions, USAGE, type SyncOptions } from './options';
import { printError, printSummary } from './output';
import { createCliServices, resolveAlbumIds, runSync } from './runSync';

function readOptions(): SyncOptions {
  try {
    return parseOptions(process.argv.slice(2));
  } catch (error) {
    console.error(USAGE);
    throw error;
  }
}

async function main(): Promise<void> {
  const options = readOptions();
  const library = await loadLibraryDirectory(options.libraryDirectory);
  const albumIds = resolveAlbumIds(library, options.albumIds);
  if (albumIds.length === 0) console.error('The library has no album. --album-id ALL backs up every photo.');

  const startTime = performance.now();
  const run = await runSync(createCliServices(options, library), options, albumIds);
  printSummary(run, performance.now() - startTime);
  if (run.state === 'completed') process.exitCode = 0;
}

process.exitCode = 1;
main().catch((error: unknown) => {
  printError(error);
  printSummary(null, 0);
});
