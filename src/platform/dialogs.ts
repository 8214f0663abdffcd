import type { Alert } from 'react-native';
import type { Dialogs } from '../ports/dialogs';

export function createDialogs(alertApi: Pick<typeof Alert, 'alert'>): Dialogs {
  return {
    showConfirmation: ({ title, message, confirmLabel, cancelLabel, isDestructive }) =>
      new Promise((resolve) => {
        function cancelDialog() {
          resolve(false);
        }
        function confirmDialog() {
          resolve(true);
        }
        alertApi.alert(
          title,
          message,
          [
            { text: cancelLabel, style: 'cancel', onPress: cancelDialog },
            { text: confirmLabel, style: isDestructive ? 'destructive' : 'default', onPress: confirmDialog },
          ],
          { cancelable: true, onDismiss: cancelDialog },
        );
      }),
  };
}
