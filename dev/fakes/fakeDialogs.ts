import type { Confirmation, Dialogs } from '../../src/ports/dialogs';

export class FakeDialogs implements Dialogs {
  /** Every dialog that was shown, oldest first. */
  readonly confirmations: Confirmation[] = [];
  /** The button that the user presses from now on. */
  answer: 'confirm' | 'cancel' = 'confirm';

  showConfirmation(confirmation: Confirmation): Promise<boolean> {
    this.confirmations.push(confirmation);
    return Promise.resolve(this.answer === 'confirm');
  }
}
