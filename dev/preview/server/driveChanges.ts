import { readdirSync, readFileSync, statSync, utimesSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { AssetData } from '../../fakes/library/libraryData';
import type { FakePhone } from './fakePhone';

/** The host paths of the assets' main files on the sample volumes, in every album directory. */
export function findDriveCopies(phone: FakePhone, assets: AssetData[]): string[] {
  const fileNames = new Set(assets.map(({ resources }) => resources[0]?.fileName));
  return phone.volumes
    .filter(({ isSample }) => isSample)
    .flatMap(({ volume }) =>
      readdirSync(volume.directory, { recursive: true, encoding: 'utf8' })
        .filter((relativePath) => fileNames.has(path.basename(relativePath)))
        .map((relativePath) => path.join(volume.directory, relativePath)),
    );
}

/** Keeps the size and the dates, so that only a hash reveals the damage. */
export function corruptFile(hostPath: string): void {
  const { atime, mtime } = statSync(hostPath);
  const bytes = readFileSync(hostPath);
  writeFileSync(hostPath, bytes.fill(0, Math.floor(bytes.length / 2)));
  utimesSync(hostPath, atime, mtime);
}
