import HardDrive from 'lucide-react-native/icons/hard-drive';
import { StyleSheet, View } from 'react-native';
import type { Destination } from '../../destination/types';
import { useForgetDestination, useSwitchDestination } from '../../queries/useDestinationActions';
import { useCurrentTime } from '../../queries/useDevice';
import { Button, TextButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { DestinationStatePill } from '../../ui/DestinationStatePill';
import { formatDateTime } from '../../ui/format';
import { IconTile } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { SectionTitle, Separator } from '../../ui/ListSection';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';

function DriveCard({ destination }: { destination: Destination }) {
  const switchDestination = useSwitchDestination();
  const forgetDestination = useForgetDestination();
  const currentTime = useCurrentTime();
  const { id, volumeName, displayPath, state, isActive, lastBackupAt } = destination;
  return (
    <Card isFlush style={styles.card}>
      <ListRow
        title={volumeName}
        titleVariant="headline"
        subtitle={displayPath}
        leading={<IconTile icon={HardDrive} tone={isActive ? 'accent' : 'neutral'} />}
      />
      <View style={styles.status}>
        <Text variant="caption" color="secondaryText">
          {lastBackupAt === null
            ? 'No finished backup yet'
            : `Last backup: ${formatDateTime(lastBackupAt, currentTime)}`}
        </Text>
        <DestinationStatePill state={state} />
      </View>
      <Separator />
      <View style={styles.actions}>
        <TextButton
          label="Forget"
          accessibilityLabel={`Forget ${volumeName}`}
          variant="body"
          color="danger"
          onPress={() => {
            forgetDestination(destination);
          }}
        />
        {!isActive && (
          <Button
            label="Use this drive"
            accessibilityLabel={`Use this drive: ${volumeName}`}
            variant="secondary"
            size="small"
            onPress={() => {
              switchDestination(id);
            }}
          />
        )}
      </View>
    </Card>
  );
}

function DriveGroup({ title, destinations }: { title: string; destinations: Destination[] }) {
  if (destinations.length === 0) return null;
  return (
    <View style={styles.group}>
      <SectionTitle>{title}</SectionTitle>
      {destinations.map((destination) => (
        <DriveCard key={destination.id} destination={destination} />
      ))}
    </View>
  );
}

export function KnownDrives({ destinations }: { destinations: Destination[] }) {
  return (
    <>
      <DriveGroup title="In use" destinations={destinations.filter(({ isActive }) => isActive)} />
      <DriveGroup title="Other drives" destinations={destinations.filter(({ isActive }) => !isActive)} />
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  card: { paddingTop: 6 },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
