import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { useBackupStatus } from '../../queries/useBackupStatus';
import { useCapabilities } from '../../queries/useDevice';
import { Headline } from '../../ui/Headline';
import { Icon } from '../../ui/Icon';
import { PhotoStack } from '../../ui/illustrations/PhotoStack';
import { StatusHero, useIllustrationHeight } from '../../ui/StatusHero';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, spacing } from '../../ui/theme';
import { useLayout } from '../../ui/useLayout';

const TITLE = 'Keep backing up with\u00A0Pro';

export function PaywallPitch() {
  const { hasDesktopEdition } = useCapabilities();
  const previewAssetIds = useBackupStatus()?.previewAssetIds;
  const photoHeight = useIllustrationHeight(132);
  const { isCompact } = useLayout();
  const benefits = [
    'Unlimited backups to your own drives',
    'Auto-sync and deep compare',
    hasDesktopEdition ? 'One purchase for phone and desktop' : 'Drive checks and cleanup',
  ];
  return (
    <View style={styles.pitch}>
      {/* A small phone has room for the photos or for all three plans. */}
      {isCompact ? (
        <View style={styles.compactTitle}>
          <Headline title={TITLE} />
        </View>
      ) : (
        <StatusHero
          illustration={<PhotoStack assetIds={previewAssetIds} height={photoHeight} />}
          title={TITLE}
        />
      )}
      <View style={styles.benefits}>
        {benefits.map((benefit) => (
          <View key={benefit} style={styles.benefit}>
            <Icon icon={Check} color="success" size={18} strokeWidth={2.6} />
            <Text variant={isCompact ? 'caption' : 'body'}>{benefit}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pitch: { gap: spacing.sm, paddingBottom: spacing.sm },
  // Clear of the Close button.
  compactTitle: { paddingHorizontal: MIN_TOUCH_SIZE },
  benefits: { alignSelf: 'center', maxWidth: '100%', gap: spacing.sm },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
