import { statSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Settings } from '../../src/database/settingsRepository';
import type { RunKind } from '../../src/sync/types';

export const USAGE = `Usage: npm run -s sync -- --library-directory DIR --destination-directory DIR --data-directory DIR
  [--album-id ID]... [--auto-cleanup] [--allow-cloud-download] [--no-live-photo-video]
  [--no-edited-versions] [--deep-compare]`;

export interface SyncOptions {
  libraryDirectory: string;
  destinationDirectory: string;
  dataDirectory: string;
  /** Null enables every album except All Photos. */
  albumIds: string[] | null;
  settings: Partial<Settings>;
  runKind: RunKind;
}

export function parseOptions(commandArguments: string[]): SyncOptions {
  const { values } = parseArgs({
    args: commandArguments,
    options: {
      'library-directory': { type: 'string' },
      'destination-directory': { type: 'string' },
      'data-directory': { type: 'string' },
      'album-id': { type: 'string', multiple: true },
      'auto-cleanup': { type: 'boolean', default: false },
      'allow-cloud-download': { type: 'boolean', default: false },
      'no-live-photo-video': { type: 'boolean', default: false },
      'no-edited-versions': { type: 'boolean', default: false },
      'deep-compare': { type: 'boolean', default: false },
    },
  });
  return {
    libraryDirectory: resolveExistingDirectory('library-directory', values['library-directory']),
    destinationDirectory: resolveExistingDirectory('destination-directory', values['destination-directory']),
    dataDirectory: resolveDirectory('data-directory', values['data-directory']),
    albumIds: values['album-id'] ?? null,
    // Every setting is given, so that none carries over from an earlier run.
    settings: {
      isAutoCleanupEnabled: values['auto-cleanup'],
      isCloudDownloadAllowed: values['allow-cloud-download'],
      shouldExportLivePhotoVideo: !values['no-live-photo-video'],
      shouldExportEditedVersions: !values['no-edited-versions'],
    },
    runKind: values['deep-compare'] ? 'deepCompare' : 'sync',
  };
}

function resolveDirectory(optionName: string, value: string | undefined): string {
  if (value === undefined || value === '') throw new Error(`--${optionName} is required`);
  // npm runs a script in the project's root, and names the caller's directory in INIT_CWD.
  return path.resolve(process.env.INIT_CWD ?? '.', value);
}

function resolveExistingDirectory(optionName: string, value: string | undefined): string {
  const directory = resolveDirectory(optionName, value);
  if (statSync(directory, { throwIfNoEntry: false })?.isDirectory() !== true) {
    throw new Error(`--${optionName}=${directory} is not an existing directory`);
  }
  return directory;
}
