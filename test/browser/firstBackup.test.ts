import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { test, type TestContext } from 'node:test';
import { describeSampleLibrary } from '../../dev/sample-library/sampleAssets';
import { listFiles, PreviewFixture, type PreviewPage } from './previewFixture';

const fixture = new PreviewFixture();
/** The counter of a run that has copied at least 20 items. */
const RUN_UNDER_WAY = /^([2-9]\d|\d{3}) of \d+ items$/;

function hashFiles(directory: string): string[] {
  return listFiles(directory)
    .map((file) =>
      createHash('sha256')
        .update(readFileSync(path.join(directory, file)))
        .digest('hex'),
    )
    .sort();
}

/** `platform` selects one of the two persistent phones, so each test has a fresh install. */
async function startFirstSync(context: TestContext, platform: 'ios' | 'android'): Promise<PreviewPage> {
  const preview = await fixture.openPreview(context, `?platform=${platform}`);
  await preview.tap('button', 'Continue');
  await preview.tap('button', 'Set up photo access');
  await preview.tap('button', 'Allow Full Access');
  await preview.tap('button', 'Get started');
  await preview.tap('button', 'Choose a folder on your drive');
  await preview.tap('button', 'Choose folder');
  await preview.tap('button', 'Travel SSD USB drive');
  await preview.tap('button', 'Sync All');
  await preview.waitForText(RUN_UNDER_WAY);
  return preview;
}

void test('a first backup that is unplugged and resumed puts every file on the drive', async (context) => {
  const preview = await startFirstSync(context, 'ios');

  await preview.clickInPanel('Unplug Travel SSD');
  await preview.waitForText('Reconnect and tap Resume.');
  await preview.clickInPanel('Plug in Travel SSD');
  await preview.waitForText('Drive reconnected');
  await preview.tap('button', 'Resume');
  await preview.waitForText('385 items backed up');

  const allPhotosDirectory = path.join(await preview.getBackupDirectory(), 'All Photos');
  await context.test('once each, with the bytes of the library and no partial file', () => {
    const libraryDirectory = path.join(fixture.dataDirectory, 'sample-library/media');

    assert.deepEqual(hashFiles(allPhotosDirectory), hashFiles(libraryDirectory));
  });

  await context.test('with its capture date', () => {
    const filesByName = new Map(listFiles(allPhotosDirectory).map((file) => [path.basename(file), file]));
    for (const { creationDate, resources } of describeSampleLibrary().library.assets) {
      if (creationDate === null) continue;
      const file = filesByName.get(resources[0]?.fileName ?? '') ?? 'missing';

      assert.equal(statSync(path.join(allPhotosDirectory, file)).mtime.toISOString(), creationDate, file);
    }
  });
});

void test('reloading the page during a run leaves a run to resume', async (context) => {
  const preview = await startFirstSync(context, 'android');

  await preview.page.reload();
  await preview.tap('button', 'Resume');

  await preview.waitForText('385 items backed up');
  assert.equal(listFiles(path.join(await preview.getBackupDirectory(), 'All Photos')).length, 385);
});
