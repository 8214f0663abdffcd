import { screen } from '@testing-library/react-native';
import { createPhotos } from '../support/assets';
import { TestPhone } from '../support/testPhone';
import { failStatements, holdCalls, passCalls } from './interceptors';
import { createOnboardedApp, pressButton, renderApp } from './renderApp';

afterEach(() => {
  jest.restoreAllMocks();
});

test('shows the app icon while the database opens', async () => {
  await renderApp(new TestPhone(), holdCalls('executeSql'));

  expect(await screen.findByRole('img', { name: 'Photo Backup USB' })).toBeOnTheScreen();
});

test('says why the database cannot be opened', async () => {
  await renderApp(new TestPhone(), failStatements(/./));

  expect(await screen.findByText(/couldn't read or save its records/)).toBeOnTheScreen();
});

test('Try again opens the database once the fault is gone', async () => {
  const appProcess = await renderApp(new TestPhone(), failStatements(/./));
  await screen.findByText("The app couldn't start");
  appProcess.interceptor = passCalls;

  await pressButton('Try again');

  expect(await screen.findByText('Connect a drive')).toBeOnTheScreen();
});

test('Restart recovers from an unexpected error', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const app = await createOnboardedApp({ albums: { Trip: createPhotos(2) } });
  const appProcess = await renderApp(app, (call, proceed) =>
    call.methodName === 'getPermission' ? Promise.reject(new TypeError('injected')) : proceed(),
  );
  await screen.findByText('Something went wrong');
  appProcess.interceptor = passCalls;

  await pressButton('Restart');

  expect(await screen.findByText('2 to back up')).toBeOnTheScreen();
});

test('shows the stored status before the library has been scanned', async () => {
  const app = await createOnboardedApp({ albums: { Trip: createPhotos(2) } });

  await renderApp(app, holdCalls('getLibraryState'));

  expect(await screen.findByText('2 to back up')).toBeOnTheScreen();
});
