import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { StyleSheet, View } from 'react-native';
import { useOpenSystemSettings, usePermission, useRequestPermission } from '../queries/usePermission';
import { Banner } from './Banner';
import { Button } from './Button';
import { Card } from './Card';
import { Headline } from './Headline';
import { IconTile } from './Icon';
import { spacing } from './theme';

/** Nothing with full access, a banner with partial access, and a blocking card with none. */
export function PermissionNotice() {
  const permission = usePermission();
  const openSystemSettings = useOpenSystemSettings();
  const { mutate: requestPermission, isSuccess: hasAsked } = useRequestPermission();
  const settingsAction = { label: 'Open system settings', onPress: openSystemSettings };

  switch (permission) {
    case undefined:
    case 'full':
      return null;
    case 'limited':
      return (
        <Banner
          icon={Images}
          tone="warning"
          title="Only the selected photos will be backed up"
          message="The app can't see the rest of your library. Allow full access to back up everything."
          action={settingsAction}
        />
      );
    case 'redacted':
      return (
        <Banner
          icon={MapPinOff}
          tone="warning"
          title="Copies would lose their locations"
          message="Your phone hides where photos were taken, so the app can't make exact copies until you allow it."
          // Android stops showing its prompt after a refusal.
          action={hasAsked ? settingsAction : { label: 'Allow photo locations', onPress: requestPermission }}
        />
      );
    case 'denied':
    case 'undetermined':
      return (
        <Card style={styles.card}>
          <View style={styles.icon}>
            <IconTile icon={ImageOff} tone="warning" size={64} />
          </View>
          <Headline
            title="Photo access is off"
            message="The app can't see or back up your photos until you allow full access."
          />
          {permission === 'denied' ? (
            <Button {...settingsAction} />
          ) : (
            <Button label="Set up photo access" onPress={requestPermission} />
          )}
        </Card>
      );
  }
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, paddingTop: spacing.xl },
  icon: { alignSelf: 'center' },
});
