import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test, type TestContext } from 'node:test';
import { PreviewFixture, type PreviewPage } from './previewFixture';

const fixture = new PreviewFixture();
const NEWEST_DOLOMITES_PHOTO = 'IMG_4779.JPG';

/** Home, during the trial, with only Dolomites selected and backed up. */
function openSyncedAlbum(context: TestContext): Promise<PreviewPage> {
  return fixture.openPreview(context, '?scenario=home-some-albums');
}

async function getCopyPath(preview: PreviewPage): Promise<string> {
  return path.join(await preview.getBackupDirectory(), 'Dolomites', NEWEST_DOLOMITES_PHOTO);
}

async function syncAfterRemovingPhoto(preview: PreviewPage): Promise<void> {
  await preview.clickInPanel('Remove from album');
  await preview.panel.getByText(`Removed ${NEWEST_DOLOMITES_PHOTO}`).waitFor();
  await preview.tap('button', 'Sync All');
  await preview.waitForText('Nothing new to back up');
}

void test('a photo that is removed from its album is flagged and stays on the drive', async (context) => {
  const preview = await openSyncedAlbum(context);

  await syncAfterRemovingPhoto(preview);
  await preview.tap('button', /1 flagged copy/);

  await preview.waitForText(NEWEST_DOLOMITES_PHOTO);
  assert.equal(existsSync(await getCopyPath(preview)), true);
});

void test('automatic cleanup deletes the copy of a removed photo', async (context) => {
  const preview = await openSyncedAlbum(context);
  await preview.tap('tab', /Settings/);
  await preview.tap('switch', /Automatic cleanup/);
  await preview.tap('button', 'Turn on');
  await preview.tap('tab', /Home/);

  await syncAfterRemovingPhoto(preview);

  assert.equal(existsSync(await getCopyPath(preview)), false);
});

void test('Sync All opens the paywall after the clock has moved 8 days', async (context) => {
  const preview = await openSyncedAlbum(context);

  await preview.clickInPanel('+8 days');
  await preview.waitForText('Syncing needs Pro');
  await preview.tap('button', 'Sync All');

  await preview.waitForText('Subscribe for');
});

void test('a paid download is unlocked forever', async (context) => {
  const preview = await openSyncedAlbum(context);

  await preview.selectInPanel('Account', 'Paid download (iOS)');

  await preview.waitForText('Unlocked forever');
});

void test('Restore Purchases finds Pro that was bought on another device', async (context) => {
  const preview = await openSyncedAlbum(context);

  await preview.selectInPanel('Account', 'Pro on another device');
  await preview.tap('tab', /Settings/);
  await preview.tap('button', /Restore Purchases/);

  await preview.waitForText('Yearly plan');
});

void test('deep compare repairs a corrupted file', async (context) => {
  const preview = await openSyncedAlbum(context);
  const copyPath = await getCopyPath(preview);
  const originalBytes = readFileSync(copyPath);
  await preview.clickInPanel('Corrupt on drive');
  await preview.panel.getByText(`Corrupted ${NEWEST_DOLOMITES_PHOTO}`).waitFor();

  await preview.tap('tab', /Albums/);
  await preview.tap('button', /^Dolomites/);
  await preview.tap('button', 'Deep compare');

  await preview.waitForText('1 item repaired');
  assert.deepEqual(readFileSync(copyPath), originalBytes);
});
