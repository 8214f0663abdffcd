import Lock from 'lucide-react-native/icons/lock';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AlbumSummary } from '../../library/types';
import { useRootNavigation } from '../../navigation/routes';
import { useActiveDestination } from '../../queries/useDestinations';
import { useEntitlement } from '../../queries/useEntitlement';
import { canReadPhotos, usePermission } from '../../queries/usePermission';
import { useRunActions } from '../../queries/useRunActions';
import { useIsRunActive } from '../../queries/useSyncSnapshot';
import type { RunKind } from '../../sync/types';
import { Button } from '../../ui/Button';
import { Footnote } from '../../ui/Footnote';
import { spacing } from '../../ui/theme';
import { useLayout } from '../../ui/useLayout';

export function AlbumActions({ album }: { album: AlbumSummary }) {
  const navigation = useRootNavigation();
  const destination = useActiveDestination();
  const permission = usePermission();
  const isRunActive = useIsRunActive();
  const isLocked = useEntitlement().data?.status === 'free';
  const { startRun } = useRunActions();
  const { isCompact } = useLayout();

  if (isRunActive || destination === null) {
    return (
      <Button
        label={isRunActive ? 'Show progress' : 'Choose a folder on your drive'}
        onPress={() => {
          navigation.navigate(isRunActive ? 'SyncProgress' : 'ChooseDestination');
        }}
      />
    );
  }
  const createButtonProps = (kind: RunKind): Omit<ComponentProps<typeof Button>, 'label'> => ({
    size: isCompact ? 'small' : 'large',
    isDisabled: permission !== undefined && !canReadPhotos(permission),
    style: styles.button,
    onPress: () => {
      startRun({ kind, trigger: 'album', albumId: album.id });
    },
  });
  return (
    <>
      {isLocked && <Footnote icon={Lock}>Syncing and deep compare need Pro.</Footnote>}
      <View style={styles.buttons}>
        <Button label="Deep compare" variant="secondary" {...createButtonProps('deepCompare')} />
        <Button label="Sync this album" {...createButtonProps('sync')} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
