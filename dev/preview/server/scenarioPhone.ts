import { mkdtempSync } from 'node:fs';
import path from 'node:path';
import type { LibraryData } from '../../fakes/library/libraryData';
import { describeSampleLibrary } from '../../sample-library/sampleAssets';
import type { Scenario } from '../scenarios/blocks/scenario';
import { FakePhone } from './fakePhone';
import { adaptToPlatform } from './libraryChanges';
import type { PhoneEnvironment } from './phoneEnvironment';

/** In local time, so that the screens show the same dates and times everywhere. */
const START_TIME = new Date(2025, 9, 14, 9, 41).getTime();
const ALBUM_FRACTION = 1 / 5;
const NEWEST_ASSET_COUNT = 7;

/** The newest part of each album and of the library, so that a sync takes a fraction of a second. */
function createSmallLibrary(): LibraryData {
  const { library } = describeSampleLibrary();
  const keptIds = new Set([
    ...library.assets.slice(0, NEWEST_ASSET_COUNT).map(({ id }) => id),
    ...library.albums.flatMap(({ assetIds }) =>
      assetIds.slice(0, Math.round(assetIds.length * ALBUM_FRACTION)),
    ),
  ]);
  return {
    permission: 'undetermined',
    albums: library.albums.map((album) => ({
      ...album,
      assetIds: album.assetIds.filter((id) => keptIds.has(id)),
    })),
    assets: library.assets.filter(({ id }) => keptIds.has(id)),
  };
}

export async function arrangeScenarioPhone(
  environment: PhoneEnvironment,
  scenario: Scenario,
): Promise<FakePhone> {
  const { platform = 'ios' } = scenario;
  const phoneDirectory = mkdtempSync(path.join(environment.temporaryDirectory, 'phone-'));
  const phone = new FakePhone({
    platform,
    library: adaptToPlatform(createSmallLibrary(), platform),
    libraryDirectory: environment.sampleLibraryDirectory,
    dataDirectory: phoneDirectory,
    volumesDirectory: path.join(phoneDirectory, 'drives'),
    shouldFsync: false,
    createThumbnailUri: environment.createThumbnailUri,
  });
  phone.fakes.device.setCurrentTime(START_TIME);
  for (const action of scenario.arrange) await action(phone);
  return phone;
}
