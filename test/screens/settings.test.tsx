import { screen, waitFor } from '@testing-library/react-native';
import { createDatabase } from '../../src/database/database';
import { getSettings } from '../../src/database/settingsRepository';
import { failStatements } from './interceptors';
import { createOnboardedApp, openTab, pressButton, renderApp, toggleSwitch } from './renderApp';

const IOS_ONLY_WORDS = /APFS|iCloud|Live Photo|[Ee]dited version|desktop|App Store|iPhone/;

async function openSettings(...parameters: Parameters<typeof renderApp>): Promise<void> {
  await renderApp(...parameters);
  await openTab('Settings');
  await screen.findByText('Restore Purchases');
}

test.each([
  { name: 'Auto-sync', expected: { isAutoSyncEnabled: true } },
  { name: 'Live Photo videos', expected: { shouldExportLivePhotoVideo: false } },
  { name: 'Edited versions', expected: { shouldExportEditedVersions: false } },
  { name: 'Download from iCloud', expected: { isCloudDownloadAllowed: true } },
  { name: 'Automatic cleanup', expected: { isAutoCleanupEnabled: true } },
])('saves the switch "$name"', async ({ name, expected }) => {
  const app = await createOnboardedApp();
  await openSettings(app);

  await toggleSwitch(name);

  await waitFor(async () => {
    expect(await getSettings(createDatabase(app.fakes.sqlDriver))).toMatchObject(expected);
  });
});

test('a switch that cannot be saved goes back and says why', async () => {
  await openSettings(
    await createOnboardedApp(),
    failStatements(/UPDATE settings SET is_onboarding_complete/),
  );

  await toggleSwitch('Live Photo videos');

  expect(await screen.findByText(/couldn't read or save its records/)).toBeOnTheScreen();
  expect(await screen.findByRole('switch', { name: 'Live Photo videos', checked: true })).toBeOnTheScreen();
});

test('automatic cleanup stays off when its warning is declined', async () => {
  const app = await createOnboardedApp();
  app.fakes.dialogs.answer = 'cancel';
  await openSettings(app);

  await toggleSwitch('Automatic cleanup');

  await waitFor(() => {
    expect(app.fakes.dialogs.confirmations[0]?.message).toMatch(/delete or hide a photo.*deletes its copy/);
  });
  expect(screen.getByRole('switch', { name: 'Automatic cleanup' })).not.toBeChecked();
});

test('after the trial, Auto-sync turns on only through the Paywall', async () => {
  const app = await createOnboardedApp();
  await app.application.entitlement.getEntitlement();
  app.fakes.device.advanceClockByDays(8);
  await openSettings(app);

  await toggleSwitch('Auto-sync');
  await pressButton(/^Subscribe for/);

  expect(await screen.findByRole('switch', { name: 'Auto-sync', checked: true })).toBeOnTheScreen();
});

test('Upgrade opens the Paywall during the trial', async () => {
  await openSettings(await createOnboardedApp());

  await pressButton('Upgrade');

  expect(await screen.findByRole('button', { name: /^Subscribe for/ })).toBeOnTheScreen();
});

test('a subscriber can manage the subscription', async () => {
  const app = await createOnboardedApp();
  app.fakes.purchases.activateProduct('pro_monthly');
  await openSettings(app);

  await pressButton('Manage subscription');

  await waitFor(() => {
    expect(app.fakes.purchases.openedSubscriptionManagementCount).toBe(1);
  });
});

test.each([
  { connection: 'online', expected: 'No purchases found for this App Store account.' },
  { connection: 'unreachable', expected: "Couldn't reach the store — try again" },
] as const)('Restore Purchases says "$expected"', async ({ connection, expected }) => {
  const app = await createOnboardedApp();
  app.fakes.purchases.connection = connection;
  await openSettings(app);

  await pressButton('Restore Purchases');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('About shows the version', async () => {
  await openSettings(await createOnboardedApp());

  await pressButton('About');

  expect(await screen.findByText(/^Version \d+\.\d+\.\d+$/)).toBeOnTheScreen();
});

describe('on Android', () => {
  test('Settings names no iOS feature', async () => {
    await openSettings(await createOnboardedApp({ platform: 'android' }));

    expect(screen.queryAllByText(IOS_ONLY_WORDS)).toEqual([]);
  });

  test.each(['Which drives work', 'Getting photos back', 'Privacy', 'Terms of Use'])(
    '"%s" names no iOS feature',
    async (title) => {
      await openSettings(await createOnboardedApp({ platform: 'android' }));
      await pressButton('About');
      await screen.findByText(/^Version \d/);

      await pressButton(title);

      await screen.findByRole('heading', { name: title });
      expect(screen.queryAllByText(IOS_ONLY_WORDS)).toEqual([]);
    },
  );
});
