import path from 'node:path';
import { createApplication } from '../../src/application/createApplication';
import { ALL_PHOTOS_ID } from '../../src/library/allPhotos';
import type { Services } from '../../src/ports/services';
import type { SyncRun } from '../../src/sync/types';
import { chooseDestination, executeRun, selectAlbums } from '../applicationDriver';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import type { LibraryData } from '../fakes/library/libraryData';
import type { SyncOptions } from './options';
import { printReport, reportProgress } from './output';

/** Throws for a requested id that the library lacks. */
export function resolveAlbumIds(library: LibraryData, requestedIds: string[] | null): string[] {
  const albumIds = library.albums.map(({ id }) => id);
  const unknownId = requestedIds?.find((id) => id !== ALL_PHOTOS_ID && !albumIds.includes(id));
  if (unknownId !== undefined) {
    throw new Error(
      `--album-id=${unknownId} is unknown; expected ${[ALL_PHOTOS_ID, ...albumIds].join(', ')}`,
    );
  }
  return requestedIds ?? albumIds;
}

export function createCliServices(options: SyncOptions, library: LibraryData): FakeServices {
  const services = createFakeServices({
    dataDirectory: options.dataDirectory,
    library,
    libraryDirectory: options.libraryDirectory,
    // The sources are plain files, so an original can change between two runs.
    libraryProfile: { hasMutableOriginals: true },
  });
  const directory = options.destinationDirectory;
  services.drive.addVolume({ directory, name: path.basename(directory) });
  services.purchases.activateProduct('pro_lifetime');
  return services;
}

export async function runSync(
  services: Services,
  options: SyncOptions,
  albumIds: string[],
): Promise<SyncRun> {
  const application = await createApplication(services);
  await application.entitlement.refreshEntitlement();
  await application.updateSettings(options.settings);
  await chooseDestination(application);
  // The run reuses this scan, because the library's change token is constant within the process.
  await application.refreshStatus();
  await selectAlbums(application, albumIds);

  reportProgress(application);
  const run = await executeRun(application, { kind: options.runKind });
  const report = await application.getRunReport(run.id);
  if (report !== null) printReport(report);
  return run;
}
