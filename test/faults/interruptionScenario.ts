import { createEditedPhoto, createLivePhoto, createPhoto } from '../support/assets';
import { createTestApp, type TestApp } from '../support/testApp';

/** What the user wrote over `Trip/DAMAGED.HEIC`. */
export const USER_EDIT = 'edited on a computer';

/** Files that the app did not write and must never touch. */
export const FOREIGN_FILES = {
  'Trip/collides.heic': "someone else's photo",
  'Trip/notes.partial': "another tool's file",
};

/** The files that the app tracks once the scenario's sync has completed. */
export const TRACKED_FILES = {
  'Rome/MOVED.HEIC': 'photo of MOVED',
  'Trip/COLLIDES~a064.HEIC': 'photo of COLLIDES',
  'Trip/DAMAGED.HEIC': 'photo of DAMAGED',
  'Trip/EDITED.AAE': 'adjustmentData of EDITED',
  'Trip/EDITED.HEIC': 'photo of EDITED',
  'Trip/EDITED_edited.jpg': 'second edit',
  'Trip/LINKED.HEIC': 'photo of LINKED',
  'Trip/NEW.HEIC': 'photo of NEW',
  'Trip/NEW.MOV': 'pairedVideo of NEW',
};

export const REPLACED_FILES = {
  'Replaced Files/Trip/DAMAGED.HEIC': USER_EDIT,
  'Replaced Files/Trip/EDITED_edited.jpg': 'editedPhoto of EDITED',
};

/** An app whose next sync copies, replaces, links, renames an album's directory and cleans up. */
export async function createScenario(): Promise<TestApp> {
  const app = await createTestApp({
    albums: {
      Trip: [createPhoto('DAMAGED'), createEditedPhoto('EDITED'), createLivePhoto('REMOVED')],
      Italy: [createPhoto('MOVED')],
    },
    settings: { isAutoCleanupEnabled: true },
  });
  await app.runSync();

  const { photoLibrary } = app.fakes;
  photoLibrary.addAssets([createLivePhoto('NEW'), createPhoto('LINKED'), createPhoto('COLLIDES')], 'Trip');
  photoLibrary.editAsset('EDITED', { content: 'second edit' });
  photoLibrary.removeFromAlbum('Trip', ['REMOVED']);
  photoLibrary.renameAlbum('Italy', 'Rome');

  app.files.writeFile('Trip/DAMAGED.HEIC', USER_EDIT);
  app.files.writeFile('Trip/LINKED.HEIC', 'photo of LINKED');
  app.files.writeFile('Trip/ORPHAN.HEIC.photo-backup.partial', 'photo of');
  for (const [relativePath, content] of Object.entries(FOREIGN_FILES))
    app.files.writeFile(relativePath, content);

  await app.application.refreshStatus();
  return app;
}
