import fc from 'fast-check';
import { PARTIAL_FILE_SUFFIX } from '../../destination/metadataFiles';
import { RESOURCE_KINDS, type ResourceKind } from '../../ports/photoLibrary';
import {
  createFileName,
  createSharedStem,
  getLinkKey,
  getPreferredFileName,
  type NamedResource,
} from './fileNames';
import { countUtf8Bytes, getNameKey } from './sanitizeName';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 200 };
const fileNames = fc.oneof(
  fc.constantFrom(
    'IMG.HEIC',
    'img.heic',
    'IMG.MOV',
    'IMG_edited.HEIC',
    'IMG',
    '.HEIC',
    'a.photo-backup.partial',
  ),
  fc.string({ unit: 'binary', maxLength: 300, size: 'max' }).map((stem) => `${stem}.jpg`),
  fc.string({ unit: fc.constantFrom('.', ' ', '/', '🎉', 'CON', '~abcd', 'x'), maxLength: 12 }),
);
const assets = fc.array(fc.tuple(fileNames, fc.subarray(RESOURCE_KINDS.slice(2))), { maxLength: 8 });

function createResource(kind: ResourceKind, fileName: string, assetId = 'asset'): NamedResource {
  return { assetId, kind, fileName };
}

/** Names each asset's files in turn, as a run does in one directory. */
function nameAssets(list: [string, ResourceKind[]][]) {
  const takenKeys = new Set<string>();
  const isTaken = (name: string) => takenKeys.has(getNameKey(name));
  return list.flatMap(([fileName, kinds], index) => {
    const original = createResource('photo', fileName, `asset-${index}`);
    const resources = [original, ...kinds.map((kind) => ({ ...original, kind }))];
    const stem = createSharedStem(original, resources, isTaken);
    return resources.map((resource) => {
      const name = createFileName(stem, resource, isTaken);
      takenKeys.add(getNameKey(name));
      return { name, preferredName: getPreferredFileName(original, resource) };
    });
  });
}

test.each([
  ['pairedVideo', 'other.mov', 'IMG_1.MOV'],
  ['alternatePhoto', 'other.DNG', 'IMG_1.DNG'],
  ['editedPhoto', 'FullSizeRender.heic', 'IMG_1_edited.heic'],
  ['editedPairedVideo', 'FullSizeRender.mov', 'IMG_1_edited.MOV'],
  ['adjustmentData', 'Adjustments.plist', 'IMG_1.AAE'],
] as const)('a resource of kind %s named %s becomes %s', (kind, fileName, expectedName) => {
  expect(getPreferredFileName(createResource('photo', 'IMG_1.HEIC'), createResource(kind, fileName))).toBe(
    expectedName,
  );
});

test('the stem gets a suffix when any one name of the asset is taken', () => {
  const original = createResource('photo', 'IMG_1.HEIC');
  const resources = [original, createResource('pairedVideo', 'IMG_1.MOV')];

  expect(createSharedStem(original, resources, (name) => name === 'IMG_1.MOV')).toMatch(
    /^IMG_1~[0-9a-f]{4}$/,
  );
});

test('the suffix lengthens until the name is free', () => {
  const original = createResource('photo', 'A.HEIC');

  expect(createSharedStem(original, [original], (name) => name.length < 17)).toMatch(/^A~[0-9a-f]{10}$/);
});

test('no two files of any assets get the same name', () => {
  fc.assert(
    fc.property(assets, (list) => {
      const keys = nameAssets(list).map(({ name }) => getNameKey(name));
      expect(new Set(keys).size).toBe(keys.length);
    }),
    PROPERTY_OPTIONS,
  );
});

test('any name fits in 255 bytes with the partial suffix', () => {
  fc.assert(
    fc.property(assets, (list) => {
      for (const { name } of nameAssets(list))
        expect(countUtf8Bytes(name + PARTIAL_FILE_SUFFIX)).toBeLessThanOrEqual(255);
    }),
    PROPERTY_OPTIONS,
  );
});

test('any name is valid everywhere and is not that of a partial file', () => {
  fc.assert(
    fc.property(assets, (list) => {
      for (const { name } of nameAssets(list)) {
        expect(name).toMatch(/^(?![.\s])[^/\\:*?"<>|\p{Cc}\p{Cs}]+(?<![.\s]|\.photo-backup\.partial)$/u);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('linking finds any name from the preferred one', () => {
  fc.assert(
    fc.property(assets, (list) => {
      for (const { name, preferredName } of nameAssets(list))
        expect(getLinkKey(name)).toBe(getLinkKey(preferredName));
    }),
    PROPERTY_OPTIONS,
  );
});
