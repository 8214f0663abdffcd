import type { Alert } from 'react-native';
import { createDialogs } from './dialogs';

function showDeleteDialog() {
  const alert = jest.fn<undefined, Parameters<typeof Alert.alert>>();
  const answer = createDialogs({ alert }).showConfirmation({
    title: 'Delete 3 copies?',
    message: 'They may be the only copies.',
    confirmLabel: 'Delete',
    cancelLabel: 'Cancel',
    isDestructive: true,
  });
  const [, , buttons, options] = alert.mock.calls[0] ?? [];
  return { answer, options, findButton: (text: string) => buttons?.find((button) => button.text === text) };
}

test.each([
  ['Delete', true],
  ['Cancel', false],
])('pressing %s resolves to %s', async (label, expectedAnswer) => {
  const { answer, findButton } = showDeleteDialog();

  findButton(label)?.onPress?.();

  expect(await answer).toBe(expectedAnswer);
});

test('dismissing the dialog resolves to false', async () => {
  const { answer, options } = showDeleteDialog();

  options?.onDismiss?.();

  expect(await answer).toBe(false);
});

test('a destructive action has the destructive style', () => {
  expect(showDeleteDialog().findButton('Delete')?.style).toBe('destructive');
});
