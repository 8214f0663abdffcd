import type { Destination } from '../../destination/types';
import { useRootNavigation } from '../../navigation/routes';
import { useBackupStatus } from '../../queries/useBackupStatus';
import { useRunActions } from '../../queries/useRunActions';
import { formatCount, formatDrivePath } from '../../ui/format';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';

export function DriveSection({ destination }: { destination: Destination | null }) {
  const navigation = useRootNavigation();
  const { startRun } = useRunActions();
  const flaggedItemCount = useBackupStatus()?.flaggedItemCount ?? 0;
  const isConnected = destination?.state === 'connected';

  function checkDrive(): void {
    startRun({ kind: 'driveCheck', trigger: 'manual', albumId: null });
  }

  return (
    <ListSection title="Drive">
      <ListRow
        title={destination === null ? 'Choose destination' : 'Change destination'}
        subtitle={destination === null ? 'No folder chosen yet' : formatDrivePath(destination)}
        onPress={() => {
          navigation.navigate('ChooseDestination');
        }}
      />
      <ListRow
        title="Check this drive"
        titleColor={isConnected ? 'text' : 'secondaryText'}
        subtitle={isConnected ? 'Look for damaged or missing copies' : 'Connect your drive first'}
        onPress={isConnected ? checkDrive : undefined}
      />
      <ListRow
        title="Sync history"
        onPress={() => {
          navigation.navigate('SyncHistory');
        }}
      />
      <ListRow
        title="Flagged copies"
        subtitle={flaggedItemCount > 0 ? `${formatCount(flaggedItemCount)} to review` : undefined}
        onPress={() => {
          navigation.navigate('Flagged');
        }}
      />
    </ListSection>
  );
}
