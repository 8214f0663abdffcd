import { readFileSync } from 'node:fs';
import * as v from 'valibot';
import packageJson from '../../../package.json';
import { LIBRARIES } from './licences';

function readLicence(packageName: string): string {
  const text = readFileSync(`node_modules/${packageName}/package.json`, 'utf8');
  return v.parse(v.object({ license: v.string() }), JSON.parse(text)).license;
}

test('lists every third-party dependency with the licence that it declares', () => {
  const expectedLicences = Object.entries(packageJson.dependencies)
    .filter(([, version]) => !version.startsWith('file:'))
    .map(([packageName]) => `${packageName}: ${readLicence(packageName)}`);

  const listedLicences = LIBRARIES.flatMap(({ packageNames, licence }) =>
    packageNames.map((packageName) => `${packageName}: ${licence}`),
  );

  expect(listedLicences.sort()).toEqual(expectedLicences.sort());
});
