import { statSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { DEFAULT_DATA_DIRECTORY, startPreviewServer } from './previewServer';

const MAX_PORT = 65_535;

function resolveDirectory(optionName: string, directory: string | undefined): string | undefined {
  if (directory === undefined) return undefined;
  if (statSync(directory, { throwIfNoEntry: false })?.isDirectory() !== true) {
    throw new Error(`--${optionName}=${directory} is not a directory`);
  }
  return path.resolve(directory);
}

function parsePort(text: string | undefined): number | undefined {
  if (text === undefined) return undefined;
  if (!/^\d+$/.test(text) || Number(text) > MAX_PORT) {
    throw new Error(`--port=${text}: expected an integer from 0 to ${MAX_PORT}`);
  }
  return Number(text);
}

async function runPreview(): Promise<void> {
  const { values } = parseArgs({
    options: {
      'library-directory': { type: 'string' },
      'destination-directory': { type: 'string' },
      'data-directory': { type: 'string', default: DEFAULT_DATA_DIRECTORY },
      port: { type: 'string' },
    },
  });
  const port = parsePort(values.port);
  const server = await startPreviewServer(
    {
      dataDirectory: path.resolve(values['data-directory']),
      libraryDirectory: resolveDirectory('library-directory', values['library-directory']),
      destinationDirectory: resolveDirectory('destination-directory', values['destination-directory']),
    },
    { port, strictPort: port !== undefined, open: true },
  );
  console.log(`Photo Backup USB preview: ${server.url}`);
  // The default handling of SIGINT would skip the exit listener that deletes the temporary files.
  process.once('SIGINT', () => process.exit());
}

runPreview().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
});
