import { FakeDevice } from '../../dev/fakes/fakeDevice';
import { ERROR_CODES } from '../../src/ports/errors';
import { getErrorMessage } from '../../src/ui/errorMessages';

test('no message on Android names a feature that only iOS has', () => {
  const { capabilities } = new FakeDevice('android');

  const messages = ERROR_CODES.map((code) => getErrorMessage(code, capabilities));

  expect(messages.join('\n')).not.toMatch(/APFS|iCloud|Live Photo|edited|desktop|App Store/i);
});

test('each error code has a message of its own', () => {
  const { capabilities } = new FakeDevice('ios');

  const messages = new Set(ERROR_CODES.map((code) => getErrorMessage(code, capabilities)));

  expect(messages.size).toBe(ERROR_CODES.length);
});
