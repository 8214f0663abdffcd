import { screen, userEvent } from '@testing-library/react-native';
import { createPhotos } from '../support/assets';
import type { TestApp, TestAppOptions } from '../support/testApp';
import { holdCalls } from './interceptors';
import { createOnboardedApp, pressButton, renderApp } from './renderApp';

const SUBSCRIBE_LABEL = 'Subscribe for $9.99 a year';

async function createExpiredApp(options: TestAppOptions = {}): Promise<TestApp> {
  const app = await createOnboardedApp({ albums: { Trip: createPhotos(2) }, ...options });
  await app.application.entitlement.getEntitlement();
  app.fakes.device.advanceClockByDays(8);
  return app;
}

async function openPaywall(...parameters: Parameters<typeof renderApp>): Promise<void> {
  await renderApp(...parameters);
  await pressButton('Sync All');
  await screen.findByText('Keep backing up with Pro');
}

test('a purchase returns to Sync All and performs it', async () => {
  await openPaywall(await createExpiredApp());

  await pressButton(SUBSCRIBE_LABEL);

  expect(await screen.findByRole('heading', { name: '2 items backed up' })).toBeOnTheScreen();
});

test('a restore returns to Sync All and performs it', async () => {
  const app = await createExpiredApp();
  app.fakes.purchases.restorableProductId = 'pro_lifetime';
  await openPaywall(app);

  await pressButton('Restore');

  expect(await screen.findByRole('heading', { name: '2 items backed up' })).toBeOnTheScreen();
});

test('buys the selected plan', async () => {
  const app = await createExpiredApp();
  await openPaywall(app);
  await userEvent.press(await screen.findByRole('radio', { name: /^Lifetime/ }));

  await pressButton('Buy for $24.99');

  await screen.findByRole('heading', { name: '2 items backed up' });
  expect(await app.fakes.purchases.getStatus()).toMatchObject({ productId: 'pro_lifetime' });
});

test('closing it discards the action, also for a later purchase', async () => {
  const app = await createExpiredApp();
  await openPaywall(app);

  await pressButton('Close');
  await screen.findByText('Trial ended');
  app.fakes.purchases.activateProduct('pro_yearly');

  await screen.findByText('Pro');
  expect(app.fakes.backgroundTask.startedTasks).toEqual([]);
});

test('a cancelled purchase leaves the plans on screen', async () => {
  const app = await createExpiredApp();
  app.fakes.purchases.purchaseResult = 'cancelled';
  await openPaywall(app);

  await pressButton(SUBSCRIBE_LABEL);

  expect(await screen.findByRole('button', { name: SUBSCRIBE_LABEL, disabled: false })).toBeOnTheScreen();
  expect(app.files.listFiles()).toEqual([]);
});

test('a pending purchase waits, and its approval performs the action', async () => {
  const app = await createExpiredApp();
  app.fakes.purchases.purchaseResult = 'pending';
  await openPaywall(app);
  await pressButton(SUBSCRIBE_LABEL);
  await screen.findByText(/^Your purchase is waiting for approval/);

  app.fakes.purchases.activateProduct('pro_yearly');

  expect(await screen.findByRole('heading', { name: '2 items backed up' })).toBeOnTheScreen();
});

test('cannot be bought twice while the store sheet is open', async () => {
  await openPaywall(await createExpiredApp(), holdCalls('purchaseProduct'));

  await pressButton(SUBSCRIBE_LABEL);

  expect(await screen.findByRole('button', { name: 'Waiting for the store…' })).toBeDisabled();
});

test('an unverified purchase says so', async () => {
  const app = await createExpiredApp();
  app.fakes.purchases.purchaseResult = 'unverified';
  await openPaywall(app);

  await pressButton(SUBSCRIBE_LABEL);

  expect(await screen.findByText(/^The purchase couldn't be confirmed/)).toBeOnTheScreen();
});

test('loads the prices on Try again after the store was unreachable', async () => {
  const app = await createExpiredApp();
  app.fakes.purchases.connection = 'unreachable';
  await openPaywall(app);
  await screen.findByText("Couldn't reach the store — try again");
  app.fakes.purchases.connection = 'online';

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: SUBSCRIBE_LABEL })).toBeOnTheScreen();
});

test('Terms opens above the Paywall and returns to it', async () => {
  await openPaywall(await createExpiredApp());

  await pressButton('Terms');
  await screen.findByRole('heading', { name: 'Terms of Use' });
  await pressButton('Done');

  expect(await screen.findByRole('button', { name: SUBSCRIBE_LABEL })).toBeOnTheScreen();
});

test('promises no desktop edition on Android', async () => {
  await openPaywall(await createExpiredApp({ platform: 'android' }));

  expect(screen.queryByText(/desktop/)).not.toBeOnTheScreen();
});
