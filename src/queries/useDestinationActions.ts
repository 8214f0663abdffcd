import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useRef } from 'react';
import type { Destination, DestinationCandidate } from '../destination/types';
import type { Confirmation } from '../ports/dialogs';
import { getErrorCode, type ErrorCode } from '../ports/errors';
import { useApplication } from './ApplicationProvider';
import { useDialogs } from './useDevice';

const PHONE_STORAGE_CONFIRMATION: Confirmation = {
  title: 'Use a folder on this phone?',
  message:
    'This folder seems to be on your phone, not on a drive. A backup there frees no space, and if you lose the phone you lose the backup too.',
  confirmLabel: 'Use it anyway',
  cancelLabel: 'Cancel',
  isDestructive: false,
};

type ChoiceOutcome =
  | { step: 'cancelled' }
  | { step: 'existingBackup'; candidate: DestinationCandidate }
  | { step: 'failed'; errorCode: ErrorCode }
  | { step: 'chosen' };

export type ChoiceState = { step: 'guidance' } | { step: 'checking' } | ChoiceOutcome;

interface DestinationChoice {
  state: ChoiceState;
  /** Opens the system picker, then checks the directory and makes it the active destination. */
  pickDirectory: () => void;
  /** Takes over the backup that another installation made. */
  continueBackup: (candidate: Pick<DestinationCandidate, 'bookmark'>) => void;
}

export function useDestinationChoice(onChosen: () => void): DestinationChoice {
  const application = useApplication();
  const dialogs = useDialogs();

  // A picked directory keeps its access grant until released, and on Android a grant hides the
  // directory's photos from the library.
  const undecidedCandidateRef = useRef<DestinationCandidate | null>(null);
  const releaseUndecidedCandidate = useCallback(async () => {
    const candidate = undecidedCandidateRef.current;
    undecidedCandidateRef.current = null;
    if (candidate !== null) await application.releaseCandidate(candidate);
  }, [application]);
  useEffect(() => () => void releaseUndecidedCandidate(), [releaseUndecidedCandidate]);

  async function confirmCandidate(candidate: Pick<DestinationCandidate, 'bookmark'>): Promise<ChoiceOutcome> {
    undecidedCandidateRef.current = null;
    try {
      await application.confirmDestination(candidate);
    } catch (error) {
      await application.releaseCandidate(candidate);
      throw error;
    }
    return { step: 'chosen' };
  }

  async function pickCandidate(): Promise<ChoiceOutcome> {
    await releaseUndecidedCandidate();
    const candidate = await application.pickDestination();
    if (candidate === null) return { step: 'cancelled' };
    undecidedCandidateRef.current = candidate;
    if (candidate.isPhoneStorage && !(await dialogs.showConfirmation(PHONE_STORAGE_CONFIRMATION))) {
      await releaseUndecidedCandidate();
      return { step: 'cancelled' };
    }
    if (candidate.hasOtherInstallationBackup) return { step: 'existingBackup', candidate };
    return confirmCandidate(candidate);
  }

  const { data, isPending, mutate } = useMutation({
    mutationFn: (task: () => Promise<ChoiceOutcome>) =>
      task().catch((error: unknown): ChoiceOutcome => ({ step: 'failed', errorCode: getErrorCode(error) })),
  });

  function runTask(task: () => Promise<ChoiceOutcome>): void {
    // A callback given to `mutate` is skipped once the screen has closed.
    mutate(task, {
      onSuccess: ({ step }) => {
        if (step === 'chosen') onChosen();
      },
    });
  }

  return {
    state: data ?? { step: isPending ? 'checking' : 'guidance' },
    pickDirectory: () => {
      runTask(pickCandidate);
    },
    continueBackup: (candidate) => {
      runTask(() => confirmCandidate(candidate));
    },
  };
}

export function useSwitchDestination(): (destinationId: string) => void {
  return useMutation({ mutationFn: useApplication().switchDestination }).mutate;
}

/** Asks for confirmation first. */
export function useForgetDestination(): (destination: Destination) => void {
  const application = useApplication();
  const dialogs = useDialogs();
  return useMutation({
    mutationFn: async ({ id, volumeName }: Destination) => {
      const isConfirmed = await dialogs.showConfirmation({
        title: `Forget ${volumeName}?`,
        message:
          'The app forgets its backup status and sync history for this folder. No file is deleted from the drive.',
        confirmLabel: 'Forget',
        cancelLabel: 'Cancel',
        isDestructive: true,
      });
      if (isConfirmed) await application.forgetDestination(id);
    },
  }).mutate;
}
