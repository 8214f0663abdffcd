import { StyleSheet, View } from 'react-native';
import { useDismissButton } from '../../navigation/useDismissButton';
import { useBackupStatus } from '../../queries/useBackupStatus';
import { useCapabilities } from '../../queries/useDevice';
import { useRunActions } from '../../queries/useRunActions';
import type { RunProgress, SyncSnapshot } from '../../sync/types';
import { Button } from '../../ui/Button';
import { formatPercent, formatRemainingTime } from '../../ui/format';
import { PhotoStack } from '../../ui/illustrations/PhotoStack';
import { Screen } from '../../ui/Screen';
import { Spinner } from '../../ui/Spinner';
import { StatusHero, useIllustrationHeight } from '../../ui/StatusHero';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { RUN_KIND_NAMES } from '../sync-report/describeRun';
import { AlbumQueue } from './AlbumQueue';
import { DestinationCard } from './DestinationCard';
import { ProgressCard } from './ProgressCard';
import { useSampledValue } from './useSampledValue';

// Several files are copied each second, and photos that change at that rate flash.
const PHOTO_INTERVAL_MS = 1000;

function describeStep({ phase, progress }: SyncSnapshot): { title: string; message: string } {
  if (phase === 'stopping') return { title: 'Stopping…', message: 'Saving your progress' };
  const albumTitle = progress.albums.find(({ albumId }) => albumId === progress.currentAlbumId)?.title;
  const { currentFileName, downloadFraction } = progress;
  switch (progress.step) {
    case 'scanning':
      return { title: 'Getting ready', message: 'Looking through your library' };
    case 'copying':
      return { title: albumTitle ?? 'Backing up', message: currentFileName ?? 'Preparing files' };
    case 'checking':
      return { title: 'Checking the drive', message: 'Making sure earlier copies are still there' };
    case 'comparing':
      return { title: albumTitle ?? 'Checking files', message: `Comparing ${currentFileName ?? 'files'}` };
    case 'downloading': {
      const percentage = downloadFraction === null ? '' : ` · ${formatPercent(downloadFraction)}`;
      return { title: albumTitle ?? 'Backing up', message: `Downloading from iCloud${percentage}` };
    }
    case 'finishing':
      return { title: 'Finishing up', message: 'Keep the drive plugged in' };
  }
}

/** Changes every 10%, so that a screen reader does not talk without pause. */
function formatAnnouncement({ step, fraction }: RunProgress): string {
  if (step === 'scanning') return 'Looking through your library';
  return `${formatPercent(Math.floor(fraction * 10) / 10)} done`;
}

export function ActiveRunView({ snapshot }: { snapshot: SyncSnapshot }) {
  const { phase, run, progress } = snapshot;
  const { canSyncInBackground } = useCapabilities();
  const { stopRun } = useRunActions();
  const previewAssetIds = useBackupStatus()?.previewAssetIds;
  const recentAssetIds = useSampledValue(progress.recentAssetIds, PHOTO_INTERVAL_MS);
  const photoHeight = useIllustrationHeight(190);
  const isStopping = phase === 'stopping';
  useDismissButton('Hide', run === null || run.kind === 'sync' ? run?.volumeName : RUN_KIND_NAMES[run.kind]);
  useAnnouncement(formatAnnouncement(progress));

  const footer = (
    <>
      <Text variant="caption" color="secondaryText" align="center">
        {canSyncInBackground
          ? 'Keep the drive plugged in. You can use other apps.'
          : 'Keep the app open and the drive plugged in.'}
      </Text>
      <Button label="Stop" variant="secondary" isBusy={isStopping} onPress={stopRun} />
    </>
  );
  const status =
    progress.remainingMs === null || isStopping ? (
      <Spinner />
    ) : (
      <Text variant="bodyStrong" isNumeric>
        {formatRemainingTime(progress.remainingMs)}
      </Text>
    );
  return (
    <Screen footer={footer}>
      <View style={styles.hero}>
        <StatusHero
          illustration={
            <PhotoStack
              assetIds={recentAssetIds.length > 0 ? recentAssetIds : previewAssetIds}
              height={photoHeight}
            />
          }
          {...describeStep(snapshot)}
          numberOfLines={1}
        />
      </View>
      <ProgressCard progress={progress} status={status} />
      <AlbumQueue progress={progress} />
      {progress.albums.length <= 1 && <DestinationCard />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { paddingTop: spacing.xs },
});
