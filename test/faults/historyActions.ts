import fc from 'fast-check';
import type { FaultKind } from './faultInjection';

/** Titles and file names collide by case, by normalization and after sanitizing. */
const titleArbitrary = fc.constantFrom('Trip', 'trip', 'Café', 'Café'.normalize('NFD'), 'A/B', 'A:B', 'Rome');
const fileNameArbitrary = fc.constantFrom('IMG_1.HEIC', 'img_1.heic', 'IMG_1.JPG', 'IMG_2.HEIC');
/** Selects an album, an asset or a file, modulo their count. */
const indexArbitrary = fc.nat(20);

export type Action =
  | { type: 'addAsset'; albumIndex: number; fileName: string; isLivePhoto: boolean }
  | { type: 'editAsset' | 'removeAsset'; assetIndex: number }
  | { type: 'addToAlbum' | 'removeFromAlbum'; albumIndex: number; assetIndex: number }
  | { type: 'addAlbum'; title: string }
  | { type: 'renameAlbum'; albumIndex: number; title: string }
  | { type: 'setPermission'; permission: 'full' | 'limited' | 'denied' }
  | { type: 'corruptFile'; fileIndex: number; changesSize: boolean }
  | { type: 'changeAllIds' | 'swapDrive' | 'reinstall' | 'toggleCleanup' | 'sync' }
  | { type: 'interruptSync'; faultKind: FaultKind; pointIndex: number };

function withWeight(weight: number, arbitrary: fc.Arbitrary<Action>): fc.WeightedArbitrary<Action> {
  // A plain object makes a counterexample easier to read.
  return { weight, arbitrary: arbitrary.map((action) => ({ ...action })) };
}

export const actionArbitrary: fc.Arbitrary<Action> = fc.oneof(
  withWeight(
    6,
    fc.record({
      type: fc.constant('addAsset'),
      albumIndex: indexArbitrary,
      fileName: fileNameArbitrary,
      isLivePhoto: fc.boolean(),
    }),
  ),
  withWeight(3, fc.record({ type: fc.constantFrom('editAsset', 'removeAsset'), assetIndex: indexArbitrary })),
  withWeight(
    3,
    fc.record({
      type: fc.constantFrom('addToAlbum', 'removeFromAlbum'),
      albumIndex: indexArbitrary,
      assetIndex: indexArbitrary,
    }),
  ),
  withWeight(1, fc.record({ type: fc.constant('addAlbum'), title: titleArbitrary })),
  withWeight(
    2,
    fc.record({
      type: fc.constant('renameAlbum'),
      albumIndex: indexArbitrary,
      title: titleArbitrary,
    }),
  ),
  withWeight(
    2,
    fc.record({
      type: fc.constant('setPermission'),
      permission: fc.constantFrom('full', 'full', 'limited', 'limited', 'denied'),
    }),
  ),
  withWeight(
    2,
    fc.record({
      type: fc.constant('corruptFile'),
      fileIndex: indexArbitrary,
      changesSize: fc.boolean(),
    }),
  ),
  withWeight(
    4,
    fc.record({
      type: fc.constantFrom('changeAllIds', 'swapDrive', 'reinstall', 'toggleCleanup'),
    }),
  ),
  withWeight(7, fc.record({ type: fc.constant('sync') })),
  withWeight(
    3,
    fc.record({
      type: fc.constant('interruptSync'),
      faultKind: fc.constantFrom('unplug', 'processDeath'),
      pointIndex: fc.nat(80),
    }),
  ),
);
