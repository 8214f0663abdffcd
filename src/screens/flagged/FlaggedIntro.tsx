import HardDrive from 'lucide-react-native/icons/hard-drive';
import Lock from 'lucide-react-native/icons/lock';
import Unplug from 'lucide-react-native/icons/unplug';
import { StyleSheet, View } from 'react-native';
import { useActiveDestination } from '../../queries/useDestinations';
import { useEntitlement } from '../../queries/useEntitlement';
import { useSettings } from '../../queries/useSettings';
import { Banner } from '../../ui/Banner';
import { formatCount } from '../../ui/format';
import { ScreenTitle } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';

export const FLAGGED_TITLE = 'Flagged Copies';
/** From this many, the user has probably cleared the phone on purpose. */
const MIN_CLEARED_ITEM_COUNT = 26;

export function FlaggedIntro({ offPhoneItemCount }: { offPhoneItemCount: number }) {
  const destination = useActiveDestination();
  const isLocked = useEntitlement().data?.status === 'free';
  const isAutoCleanupEnabled = useSettings()?.isAutoCleanupEnabled;
  return (
    <View style={styles.intro}>
      <View>
        <ScreenTitle title={FLAGGED_TITLE} />
        <Text color="secondaryText">
          {isAutoCleanupEnabled
            ? "These left their album on your phone. Automatic cleanup is on, so a later sync may delete copies that you don't keep."
            : 'These left their album on your phone. Their copies stay on the drive until you decide.'}
        </Text>
      </View>
      {offPhoneItemCount >= MIN_CLEARED_ITEM_COUNT && (
        <Banner
          icon={HardDrive}
          tone="accent"
          title="Cleared your phone?"
          message={`${formatCount(offPhoneItemCount)} of these are no longer on your phone. Tap Keep all to leave them on the drive.`}
        />
      )}
      {destination && destination.state !== 'connected' && (
        <Banner
          icon={Unplug}
          title={`${destination.volumeName} isn't connected`}
          message="Keeping works now. Deleting needs the drive."
        />
      )}
      {isLocked && (
        <Banner
          icon={Lock}
          title="Deleting from the drive needs Pro"
          message="Keeping copies is always free."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.md },
});
