import { StyleSheet, View } from 'react-native';
import type { Destination } from '../../destination/types';
import type { BackupStatus } from '../../library/types';
import type { PhotoPermission } from '../../ports/photoLibrary';
import { useBackupStatus, useStatusRefresh } from '../../queries/useBackupStatus';
import { useActiveDestination } from '../../queries/useDestinations';
import { canReadPhotos, usePermission } from '../../queries/usePermission';
import { useRuns } from '../../queries/useRuns';
import { useIsRunActive } from '../../queries/useSyncSnapshot';
import type { SyncRun } from '../../sync/types';
import { PermissionNotice } from '../../ui/PermissionNotice';
import { Screen } from '../../ui/Screen';
import { spacing } from '../../ui/theme';
import { useLayout } from '../../ui/useLayout';
import { ActivityCard } from './ActivityCard';
import { AlbumShelf } from './AlbumShelf';
import { DestinationCard } from './DestinationCard';
import { ExclusionsNote } from './ExclusionsNote';
import { getHomeHeadline } from './homeHeadline';
import { Notices } from './Notices';
import { PlanBadge } from './PlanBadge';
import { PrimaryAction } from './PrimaryAction';
import { RunStatusCard } from './RunStatusCard';
import { SelectionCard } from './SelectionCard';
import { SetupCard } from './SetupCard';
import { StatusCard, StatusCardPlaceholder } from './StatusCard';
import { findUnfinishedRun } from './unfinishedRun';

const MAX_TWO_COLUMN_WIDTH = 1040;

interface BackupProps {
  status: BackupStatus;
  destination: Destination;
  permission: PhotoPermission;
  runs: SyncRun[];
}

function IdleStatusCard({ status, destination, permission, runs }: BackupProps) {
  const headline = getHomeHeadline({ status, destination, permission, lastRun: runs[0] ?? null });
  return (
    <StatusCard
      headline={headline}
      assetIds={status.previewAssetIds}
      totalCount={status.selectedAssetCount - status.backedUpAssetCount}
    >
      <PrimaryAction status={status} destination={destination} unfinishedRun={findUnfinishedRun(runs)} />
      {/* Also while checking, so that the card keeps its height when the check confirms the status. */}
      {(headline.kind === 'complete' || headline.kind === 'checking') && <ExclusionsNote />}
    </StatusCard>
  );
}

function BackupOverview(props: BackupProps) {
  const { status, destination, permission, runs } = props;
  const { isWide } = useLayout();
  const isRunActive = useIsRunActive();
  const isIdle = !isRunActive && canReadPhotos(permission);
  return (
    <View style={isWide ? styles.twoColumns : styles.stack}>
      <View style={[styles.stack, isWide && styles.mainColumn]}>
        <PermissionNotice />
        {isRunActive && <RunStatusCard assetIds={status.previewAssetIds} />}
        {isIdle && <IdleStatusCard {...props} />}
      </View>
      <View style={[styles.stack, isWide && styles.sideColumn]}>
        {isIdle && <Notices status={status} runs={runs} />}
        <DestinationCard destination={destination} backedUpByteCount={status.backedUpByteCount} />
        <ActivityCard status={status} runs={runs} />
        {(runs.length === 0 || isWide) && <SelectionCard />}
      </View>
    </View>
  );
}

function HomeContent() {
  const status = useBackupStatus();
  const destination = useActiveDestination();
  const permission = usePermission();
  const { data: runs } = useRuns();
  const { isWide } = useLayout();
  if (!status || destination === undefined || !permission || !runs) return <StatusCardPlaceholder />;
  if (destination !== null) {
    return (
      <>
        <BackupOverview status={status} destination={destination} permission={permission} runs={runs} />
        {isWide && <AlbumShelf />}
      </>
    );
  }
  return (
    <>
      <PermissionNotice />
      <SetupCard status={status} />
    </>
  );
}

export function HomeScreen() {
  const { isWide } = useLayout();
  const hasTwoColumns = useActiveDestination() !== null && isWide;
  return (
    <Screen
      kind="tab"
      title="Backup"
      titleAccessory={<PlanBadge />}
      refresh={useStatusRefresh()}
      maxContentWidth={hasTwoColumns ? MAX_TWO_COLUMN_WIDTH : undefined}
    >
      <HomeContent />
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  twoColumns: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.lg },
  mainColumn: { flex: 4 },
  sideColumn: { flex: 3, minWidth: 250 },
});
