import { StyleSheet, View } from 'react-native';
import { useRootNavigation } from '../../navigation/routes';
import { useDismissButton } from '../../navigation/useDismissButton';
import { useBackupStatus } from '../../queries/useBackupStatus';
import { useDestinations } from '../../queries/useDestinations';
import { useCapabilities } from '../../queries/useDevice';
import { useRunActions } from '../../queries/useRunActions';
import type { RunProgress, SyncRun } from '../../sync/types';
import { Button } from '../../ui/Button';
import { FadeIn } from '../../ui/FadeIn';
import { PhotosOnDrive, UnpluggedDrive } from '../../ui/illustrations/DriveIllustration';
import { Pill } from '../../ui/Pill';
import { Screen } from '../../ui/Screen';
import { StatusHero, useIllustrationHeight } from '../../ui/StatusHero';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { RUN_KIND_NAMES } from '../sync-report/describeRun';
import { describeInterruption } from './describeInterruption';
import { ProgressCard } from './ProgressCard';

const UNPLUGGED_DRIVE_HEIGHT = 150;

interface InterruptedRunViewProps {
  /** Interrupted or failed. */
  run: SyncRun;
  progress: RunProgress;
}

export function InterruptedRunView({ run, progress }: InterruptedRunViewProps) {
  const navigation = useRootNavigation();
  const { retryRun, resumeRun } = useRunActions();
  const destination = useDestinations()?.find(({ id }) => id === run.destinationId);
  const { title, message, pill, drive } = describeInterruption(run, destination, useCapabilities());
  const previewAssetIds = useBackupStatus()?.previewAssetIds;
  const height = useIllustrationHeight(190);
  useDismissButton(null, `${RUN_KIND_NAMES[run.kind]} interrupted`);
  useAnnouncement(`${title} ${message}`);

  const footer = (
    <>
      {run.state === 'failed' ? (
        <Button
          label="Try again"
          onPress={() => {
            retryRun(run);
          }}
        />
      ) : (
        <Button
          label="Resume"
          onPress={() => {
            resumeRun(run.id);
          }}
        />
      )}
      {(run.interruptionReason === 'driveFull' || destination?.state === 'stale') && (
        <Button
          label={destination?.state === 'stale' ? 'Choose the folder again' : 'Choose another drive'}
          variant="secondary"
          onPress={() => {
            navigation.replace('ChooseDestination');
          }}
        />
      )}
      <Button
        label="Finish later"
        variant="plain"
        onPress={() => {
          navigation.goBack();
        }}
      />
    </>
  );
  const illustration =
    drive === 'unplugged' ? (
      <View
        style={[
          styles.unplugged,
          { height, transform: [{ scale: Math.min(1.15, height / UNPLUGGED_DRIVE_HEIGHT) }] },
        ]}
      >
        <UnpluggedDrive />
      </View>
    ) : (
      <PhotosOnDrive
        assetIds={progress.recentAssetIds.length > 0 ? progress.recentAssetIds : previewAssetIds}
        height={height}
        light={drive}
      />
    );
  return (
    <Screen footer={footer} contentStyle={styles.content}>
      <FadeIn key={title}>
        <StatusHero illustration={illustration} title={title} message={message} />
      </FadeIn>
      {progress.itemCount > 0 && (
        <ProgressCard progress={progress} status={<Pill {...pill} />} color="secondaryText" />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  unplugged: { justifyContent: 'center' },
});
