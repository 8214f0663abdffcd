import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { StyleSheet } from 'react-native';
import {
  canReadPhotos,
  useOpenSystemSettings,
  usePermission,
  useRequestPermission,
} from '../queries/usePermission';
import { Banner } from './Banner';
import { Button, type Action } from './Button';
import { Card } from './Card';
import { Headline } from './Headline';
import { IconDisc } from './Icon';
import { PhotoStack } from './illustrations/PhotoStack';
import { useIllustrationHeight } from './StatusHero';
import { spacing } from './theme';

const NO_ACCESS_TEXTS = {
  title: 'Photo access is off',
  message: "The app can't see or back up your photos until you allow full access.",
};

/** The system's prompt where it can still appear, and system settings otherwise. */
function usePermissionAction(): Action {
  const permission = usePermission();
  const openSystemSettings = useOpenSystemSettings();
  const { mutate: requestPermission, isSuccess: hasAsked } = useRequestPermission();
  if (permission === 'undetermined') return { label: 'Set up photo access', onPress: requestPermission };
  if (permission === 'redacted' && !hasAsked)
    return { label: 'Allow photo locations', onPress: requestPermission };
  return { label: 'Open system settings', onPress: openSystemSettings };
}

/** Says what is missing from photo access, if anything. */
export function PermissionBanner() {
  const permission = usePermission();
  const action = usePermissionAction();
  switch (permission) {
    case undefined:
    case 'full':
      return null;
    case 'limited':
      return (
        <Banner
          icon={Images}
          tone="warning"
          title="Limited access"
          message="Only the selected photos will be backed up. Allow full access to include the rest."
          action={action}
        />
      );
    case 'redacted':
      return (
        <Banner
          icon={MapPinOff}
          tone="warning"
          title="Copies would lose their locations"
          message="Your phone hides where photos were taken, so the app can't make exact copies."
          action={action}
        />
      );
    case 'denied':
    case 'undetermined':
      return <Banner icon={ImageOff} tone="warning" {...NO_ACCESS_TEXTS} action={action} />;
  }
}

/** Like `PermissionBanner`, but a blocking card when the app has no access at all. */
export function PermissionNotice() {
  const permission = usePermission();
  const action = usePermissionAction();
  const illustrationHeight = useIllustrationHeight(120);
  if (permission === undefined || canReadPhotos(permission)) return <PermissionBanner />;
  return (
    <Card style={styles.card}>
      <PhotoStack height={illustrationHeight} badge={<IconDisc icon={Lock} tone="warning" size={44} />} />
      <Headline {...NO_ACCESS_TEXTS} />
      <Button {...action} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, paddingTop: spacing.xl },
});
