import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Usb from 'lucide-react-native/icons/usb';
import type { Destination } from '../../destination/types';
import type { BackupStatus } from '../../library/types';
import { useRootNavigation } from '../../navigation/routes';
import { useEntitlement } from '../../queries/useEntitlement';
import { useRunActions } from '../../queries/useRunActions';
import type { SyncRun } from '../../sync/types';
import { Button } from '../../ui/Button';
import { Footnote } from '../../ui/Footnote';
import { getUnfinishedRunReason, isFullSync } from './unfinishedRun';

interface PrimaryActionProps {
  status: BackupStatus;
  destination: Destination;
  unfinishedRun: SyncRun | null;
}

/** Sync All, or the step that must come before it. */
export function PrimaryAction({ status, destination, unfinishedRun }: PrimaryActionProps) {
  const navigation = useRootNavigation();
  const { startRun, resumeRun } = useRunActions();
  const isLocked = useEntitlement().data?.status === 'free';

  if (destination.state !== 'connected' && destination.state !== 'missing') {
    return (
      <Button
        label={destination.state === 'stale' ? 'Choose the folder again' : 'Change destination'}
        onPress={() => {
          navigation.navigate('ChooseDestination');
        }}
      />
    );
  }
  if (status.selectedAlbumCount === 0) {
    return (
      <Button
        label="Choose albums"
        onPress={() => {
          navigation.navigate('Tabs', { screen: 'Albums' });
        }}
      />
    );
  }
  if (unfinishedRun !== null && isFullSync(unfinishedRun)) {
    return (
      <>
        <Button
          label="Resume"
          icon={isLocked ? Lock : Play}
          onPress={() => {
            resumeRun(unfinishedRun.id);
          }}
        />
        <Footnote>{getUnfinishedRunReason(unfinishedRun)}</Footnote>
      </>
    );
  }
  const hasWork = !status.hasScanned || status.pendingAssetCount + status.failedAssetCount > 0;
  return (
    <>
      <Button
        label="Sync All"
        icon={isLocked ? Lock : RefreshCw}
        variant={hasWork && destination.state === 'connected' ? 'primary' : 'secondary'}
        onPress={() => {
          startRun({ kind: 'sync', trigger: 'manual', albumId: null });
        }}
      />
      {isLocked && <Footnote>Syncing needs Pro. Browsing stays free.</Footnote>}
      {!isLocked && destination.state === 'missing' && (
        <Footnote icon={Usb}>{`Plug in ${destination.volumeName} to sync.`}</Footnote>
      )}
    </>
  );
}
