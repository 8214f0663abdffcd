import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';
import type { BackupStatus } from '../../library/types';
import { useRootNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Footnote } from '../../ui/Footnote';
import { formatAssetCount } from '../../ui/format';
import { Headline } from '../../ui/Headline';
import { PhotosOnDrive } from '../../ui/illustrations/DriveIllustration';
import { useIllustrationHeight } from '../../ui/StatusHero';
import { spacing } from '../../ui/theme';

/** Home before a destination is chosen. */
export function SetupCard({ status }: { status: BackupStatus }) {
  const navigation = useRootNavigation();
  const illustrationHeight = useIllustrationHeight(196);
  const { libraryAssetCount, previewAssetIds } = status;
  const openDestination = () => {
    navigation.navigate('ChooseDestination');
  };
  return (
    <>
      <Card style={styles.card}>
        <PhotosOnDrive assetIds={previewAssetIds} height={illustrationHeight} light="off" />
        <Headline
          title={
            libraryAssetCount > 0
              ? `${formatAssetCount(libraryAssetCount)} to\u00A0keep\u00A0safe`
              : 'Set up your backup'
          }
          message="Plug a USB drive into your phone, then pick where the backup should go."
        />
        <View style={styles.buttons}>
          <Button label="Choose a folder on your drive" onPress={openDestination} />
          <Button label="Sync All" isDisabled onPress={openDestination} />
        </View>
      </Card>
      <Footnote icon={Lock}>Your photos go only to your drive.</Footnote>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 20, paddingTop: spacing.xl },
  buttons: { gap: spacing.sm },
});
