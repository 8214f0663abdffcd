import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flag from 'lucide-react-native/icons/flag';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { StyleSheet, View } from 'react-native';
import type { BackupStatus } from '../../library/types';
import { useRootNavigation } from '../../navigation/routes';
import { useCurrentTime } from '../../queries/useDevice';
import type { SyncRun } from '../../sync/types';
import { CardButton } from '../../ui/CardButton';
import { formatDateTime, formatQuantity } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { StatRow } from '../../ui/StatRow';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';

function LastSync({ run }: { run: SyncRun }) {
  const navigation = useRootNavigation();
  const currentTime = useCurrentTime();
  const title = run.state === 'completed' ? 'Last sync' : 'Last sync, unfinished';
  return (
    <CardButton
      onPress={() => {
        navigation.navigate('SyncReport', { runId: run.id });
      }}
    >
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {run.albumTitle === null ? title : `${title} · ${run.albumTitle}`}
          </Text>
          <Text variant="caption" color="secondaryText">
            {formatDateTime(run.endedAt ?? run.startedAt, currentTime)}
          </Text>
        </View>
        <Icon icon={ChevronRight} size={18} />
      </View>
      <StatRow
        align="left"
        stats={[
          { label: 'Copied', count: run.copiedCount },
          { label: 'Skipped', count: run.skippedCount },
          { label: 'Failed', count: run.failedCount, color: run.failedCount > 0 ? 'danger' : 'text' },
        ]}
      />
    </CardButton>
  );
}

function FlaggedRow({ status }: { status: BackupStatus }) {
  const navigation = useRootNavigation();
  const { flaggedItemCount, flaggedOffPhoneItemCount, damagedCopyCount } = status;
  // Clearing the phone is what a backup is for, so it is not shown as a warning.
  const isPhoneCleared = flaggedOffPhoneItemCount === flaggedItemCount && damagedCopyCount === 0;
  return (
    <ListRow
      title={`${formatQuantity(flaggedItemCount, 'flagged copy', 'flagged copies')} to review`}
      titleVariant="bodyStrong"
      subtitle={isPhoneCleared ? 'Off your phone, still on your drive' : undefined}
      leading={
        isPhoneCleared ? <Icon icon={HardDrive} color="accent" /> : <Icon icon={Flag} color="warning" />
      }
      onPress={() => {
        navigation.navigate('Flagged');
      }}
    />
  );
}

export function ActivityCard({ status, runs }: { status: BackupStatus; runs: SyncRun[] }) {
  const lastSync = runs.find(
    ({ kind, state }) => kind === 'sync' && state !== 'scanning' && state !== 'copying',
  );
  if (lastSync === undefined && status.flaggedItemCount === 0) return null;
  return (
    <ListSection>
      {lastSync && <LastSync run={lastSync} />}
      {status.flaggedItemCount > 0 && <FlaggedRow status={status} />}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
