import { NavigationContainerRefContext } from '@react-navigation/native';
import { useCallback, useContext } from 'react';
import { useRunEndListener } from '../../queries/useRunEndListener';
import type { SyncRun } from '../../sync/types';
import { showToast } from '../../ui/toast';
import { getRunHeadline, RUN_KIND_NAMES } from '../sync-report/describeRun';

function showRunToast(run: SyncRun): void {
  const { title, tone } = getRunHeadline(run);
  const kindName = RUN_KIND_NAMES[run.kind];
  if (run.state !== 'completed') {
    showToast({
      tone,
      title: run.interruptionReason === 'driveDisconnected' ? title : `${kindName} interrupted`,
    });
  } else if (tone === 'warning') {
    showToast({ tone, title: `${kindName} needs attention` });
  } else {
    showToast({ tone, title: tone === 'success' ? `${kindName} complete` : title });
  }
}

/** Reports the end of a run on whichever screen is open, except Sync Progress, which says it in full. */
export function SyncToasts() {
  const navigation = useContext(NavigationContainerRefContext);
  useRunEndListener(
    useCallback(
      (run) => {
        if (navigation?.getCurrentRoute()?.name !== 'SyncProgress') showRunToast(run);
      },
      [navigation],
    ),
  );
  return null;
}
