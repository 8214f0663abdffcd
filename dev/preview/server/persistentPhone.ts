import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import { PHOTO_PERMISSIONS } from '../../../src/ports/photoLibrary';
import type { LibraryData } from '../../fakes/library/libraryData';
import { loadLibraryDirectory } from '../../fakes/library/loadLibraryDirectory';
import type { FakePlatform } from '../../fakes/platform';
import { STORE_ACCOUNTS, STORE_CONNECTIONS } from '../protocol';
import { FakePhone } from './fakePhone';
import { adaptToPlatform, changePermission } from './libraryChanges';
import type { PhoneEnvironment } from './phoneEnvironment';

/** Slow enough to unplug the drive during a run: the sample library takes about 25 s. */
const READ_DELAY_MS = 50;

const SavedPhoneSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    clockOffsetMs: v.number(),
    permission: v.picklist(PHOTO_PERMISSIONS),
    volumes: v.array(v.object({ name: v.string(), isPlugged: v.boolean() })),
    storeAccount: v.picklist(STORE_ACCOUNTS),
    storeConnection: v.picklist(STORE_CONNECTIONS),
    storeStatus: v.unknown(),
  }),
);

function restorePhone(phone: FakePhone, savedPhone: v.InferOutput<typeof SavedPhoneSchema>): void {
  const { device, purchases } = phone.fakes;
  device.clockOffsetMs = savedPhone.clockOffsetMs;
  changePermission(phone, savedPhone.permission);
  for (const { volume } of phone.volumes) {
    const savedVolume = savedPhone.volumes.find(({ name }) => name === volume.name);
    if (savedVolume?.isPlugged === true) volume.plug();
    if (savedVolume?.isPlugged === false) volume.eject();
  }
  phone.setStoreAccount(savedPhone.storeAccount);
  purchases.setStatusPayload(savedPhone.storeStatus);
  purchases.connection = savedPhone.storeConnection;
}

/** Restores the fakes from `phone.json`, and writes that file after each change. */
function persistPhone(phone: FakePhone): void {
  const statePath = path.join(phone.options.dataDirectory, 'phone.json');
  let storeStatus: unknown = { status: 'inactive' };
  function savePhone(): void {
    writeFileSync(statePath, JSON.stringify({ ...phone.getState(), storeStatus }));
  }

  phone.fakes.purchases.onStatusChange((payload) => {
    storeStatus = payload;
  });
  if (existsSync(statePath)) restorePhone(phone, v.parse(SavedPhoneSchema, readFileSync(statePath, 'utf8')));
  phone.fakes.purchases.onStatusChange(savePhone);
  phone.stateChanges.subscribe(savePhone);
}

/** The panel's changes to the sample library are in a `library.json` of the phone's own. */
async function loadSampleLibrary(
  environment: PhoneEnvironment,
  platform: FakePlatform,
  phoneDirectory: string,
): Promise<LibraryData> {
  if (existsSync(path.join(phoneDirectory, 'library.json'))) return loadLibraryDirectory(phoneDirectory);
  return adaptToPlatform(await loadLibraryDirectory(environment.sampleLibraryDirectory), platform);
}

/** Each library gets its own database, in which the photos of another library would all seem deleted. */
function getPhoneDirectory(
  { dataDirectory, libraryDirectory }: PhoneEnvironment,
  platform: FakePlatform,
): string {
  if (libraryDirectory === undefined) return path.join(dataDirectory, 'phones', platform);
  const libraryHash = createHash('sha256').update(libraryDirectory).digest('hex').slice(0, 8);
  return path.join(dataDirectory, 'phones', `${platform}-${libraryHash}`);
}

export async function openPersistentPhone(
  environment: PhoneEnvironment,
  platform: FakePlatform,
): Promise<FakePhone> {
  const { libraryDirectory } = environment;
  const phoneDirectory = getPhoneDirectory(environment, platform);
  const library = await (libraryDirectory === undefined
    ? loadSampleLibrary(environment, platform, phoneDirectory)
    : loadLibraryDirectory(libraryDirectory));

  const phone = new FakePhone({
    platform,
    library: { ...library, permission: 'undetermined' },
    libraryDirectory: libraryDirectory ?? environment.sampleLibraryDirectory,
    dataDirectory: phoneDirectory,
    volumesDirectory: path.join(phoneDirectory, 'drives'),
    destinationDirectory: environment.destinationDirectory,
    createThumbnailUri: environment.createThumbnailUri,
  });
  const { photoLibrary } = phone.fakes;
  photoLibrary.reader.readDelayMs = READ_DELAY_MS;
  persistPhone(phone);
  if (libraryDirectory === undefined) {
    photoLibrary.onLibraryChange(() => {
      writeFileSync(path.join(phoneDirectory, 'library.json'), JSON.stringify(photoLibrary.getData()));
    });
  }
  return phone;
}
