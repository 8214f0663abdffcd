import { screen } from '@testing-library/react-native';
import type { PhotoPermission } from '../../src/ports/photoLibrary';
import { createPhotos } from '../support/assets';
import { TestPhone } from '../support/testPhone';
import { pressButton, renderApp } from './renderApp';

async function answerPermissionPrompt(answer: PhotoPermission): Promise<TestPhone> {
  const phone = new TestPhone({ permission: 'undetermined', assets: createPhotos(3) });
  phone.fakes.photoLibrary.permissionAnswer = answer;
  await renderApp(phone);
  await pressButton('Continue');
  await pressButton('Set up photo access');
  return phone;
}

test('shows the three steps and the trial notice', async () => {
  await renderApp(new TestPhone({ permission: 'undetermined' }));

  expect(await screen.findByText('Everything is unlocked for 7 days.')).toBeOnTheScreen();
  expect(screen.getAllByText(/^(Connect a drive|Choose a folder|Sync)$/)).toHaveLength(3);
});

test('explains full access before the system asks', async () => {
  const phone = new TestPhone({ permission: 'undetermined' });
  await renderApp(phone);

  await pressButton('Continue');

  expect(await screen.findByText('Full access, for a full backup')).toBeOnTheScreen();
  expect(phone.fakes.photoLibrary.getData().permission).toBe('undetermined');
});

test('counts the library once full access is granted', async () => {
  await answerPermissionPrompt('full');

  expect(await screen.findByText(/^Found 3 photos and videos\./)).toBeOnTheScreen();
});

test('warns that limited access backs up only the selected photos', async () => {
  await answerPermissionPrompt('limited');

  expect(await screen.findByText(/^Only the selected photos will be backed up/)).toBeOnTheScreen();
});

test('links to system settings when access is denied', async () => {
  const phone = await answerPermissionPrompt('denied');

  await pressButton('Open system settings');

  expect(phone.fakes.device.openedSystemSettingsCount).toBe(1);
});

test('notices access that was granted in system settings', async () => {
  const phone = await answerPermissionPrompt('denied');
  await screen.findByText('Photo access is off');

  phone.fakes.photoLibrary.setPermission('full');
  phone.fakes.device.enterForeground();

  expect(await screen.findByText('Full access is on')).toBeOnTheScreen();
});

test('leads to Home without access', async () => {
  await answerPermissionPrompt('denied');

  await pressButton('Continue without access');

  expect(await screen.findByRole('heading', { name: 'Backup' })).toBeOnTheScreen();
});
