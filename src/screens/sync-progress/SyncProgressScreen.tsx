import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import type { RootScreenProps } from '../../navigation/routes';
import { useSyncSnapshot } from '../../queries/useSyncSnapshot';
import { ActiveRunView } from './ActiveRunView';
import { InterruptedRunView } from './InterruptedRunView';
import { SpaceWarningView } from './SpaceWarningView';

/** Shows the app's current run. A completed run leads to its report, and a stopped one to Home. */
export function SyncProgressScreen({ navigation }: RootScreenProps<'SyncProgress'>) {
  const snapshot = useSyncSnapshot();
  const isFocused = useIsFocused();
  const { phase, run, progress } = snapshot;
  const runId = run?.id;

  useEffect(() => {
    if (!isFocused) return;
    if (phase === 'completed' && runId !== undefined) navigation.replace('SyncReport', { runId });
    if (phase === 'paused' || phase === 'idle') navigation.popTo('Tabs', { screen: 'Home' });
  }, [navigation, isFocused, phase, runId]);

  if (phase === 'confirmingSpace') return <SpaceWarningView snapshot={snapshot} />;
  if ((phase === 'interrupted' || phase === 'failed') && run !== null) {
    return <InterruptedRunView run={run} progress={progress} />;
  }
  return <ActiveRunView snapshot={snapshot} />;
}
