import * as v from 'valibot';
import type { Drive } from '../ports/drive';
import { AppError } from '../ports/errors';
import { METADATA_DIRECTORY, readMetadataFile } from './metadataFiles';

const FORMAT_VERSION = 1;
const MARKER_PATH = `${METADATA_DIRECTORY}/destination.json`;

const VersionedJsonSchema = v.pipe(v.string(), v.parseJson(), v.looseObject({ formatVersion: v.number() }));
const MarkerSchema = v.object({
  destinationId: v.pipe(v.string(), v.nonEmpty()),
  installationId: v.pipe(v.string(), v.nonEmpty()),
});

export type Marker = v.InferOutput<typeof MarkerSchema>;

/** Returns null for an absent or damaged marker. Rejects with `newerFormat`. */
export async function readMarker(drive: Drive, handle: string): Promise<Marker | null> {
  const json = v.safeParse(VersionedJsonSchema, await readMetadataFile(drive, handle, MARKER_PATH));
  if (!json.success) return null;

  const { formatVersion } = json.output;
  if (formatVersion > FORMAT_VERSION) {
    throw new AppError('newerFormat', `formatVersion=${formatVersion}: expected at most ${FORMAT_VERSION}`);
  }
  const marker = v.safeParse(MarkerSchema, json.output);
  return marker.success ? marker.output : null;
}

export async function writeMarker(drive: Drive, handle: string, marker: Marker): Promise<void> {
  const text = JSON.stringify({ formatVersion: FORMAT_VERSION, ...marker }, null, 2);
  await drive.createDirectory(handle, METADATA_DIRECTORY);
  await drive.writeTextFile(handle, MARKER_PATH, `${text}\n`);
}
