import { useRootNavigation } from '../../navigation/routes';
import { useSyncSnapshot } from '../../queries/useSyncSnapshot';
import type { RunKind, SyncSnapshot } from '../../sync/types';
import { Button } from '../../ui/Button';
import { formatCount, formatQuantity, formatRemainingTime } from '../../ui/format';
import { ProgressBar } from '../../ui/ProgressBar';
import type { HomeHeadline } from './homeHeadline';
import { StatusCard } from './StatusCard';

const RUN_TITLES: Record<RunKind, string> = {
  sync: 'Backing up…',
  deepCompare: 'Comparing copies…',
  driveCheck: 'Checking your drive…',
};

function getRunHeadline({ phase, run, progress }: SyncSnapshot): HomeHeadline {
  if (phase === 'confirmingSpace') {
    return { kind: 'problem', title: 'Not enough space', detail: 'The sync is waiting for you to decide' };
  }
  const title = phase === 'stopping' ? 'Stopping…' : RUN_TITLES[run?.kind ?? 'sync'];
  if (progress.itemCount === 0) return { kind: 'checking', title, detail: 'Keep the drive plugged in' };
  const items = `${formatCount(progress.processedItemCount)} of ${formatQuantity(progress.itemCount, 'item')}`;
  const detail =
    progress.remainingMs === null ? items : `${items} · ${formatRemainingTime(progress.remainingMs)}`;
  return { kind: 'checking', title, detail };
}

/** Its own component, so that progress events render this card and not all of Home. */
export function RunStatusCard({ assetIds }: { assetIds: string[] }) {
  const navigation = useRootNavigation();
  const snapshot = useSyncSnapshot();
  return (
    <StatusCard headline={getRunHeadline(snapshot)} assetIds={assetIds}>
      <ProgressBar fraction={snapshot.progress.fraction} label="Progress" />
      <Button
        label="Show progress"
        variant="secondary"
        onPress={() => {
          navigation.navigate('SyncProgress');
        }}
      />
    </StatusCard>
  );
}
