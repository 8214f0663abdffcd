import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card';
import { FadeIn } from '../../ui/FadeIn';
import { Icon } from '../../ui/Icon';
import { Placeholder } from '../../ui/Placeholder';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/theme';
import { useLayout } from '../../ui/useLayout';
import type { HomeHeadline } from './homeHeadline';
import { PhotoMosaic, useMosaicHeight } from './PhotoMosaic';

interface StatusCardProps {
  headline: HomeHeadline;
  assetIds: string[];
  /** How many photos `assetIds` stands for. */
  totalCount?: number;
  /** The action below the headline. */
  children: ReactNode;
}

export function StatusCard({ headline, assetIds, totalCount, children }: StatusCardProps) {
  const { kind, title, detail } = headline;
  const { isCompact } = useLayout();
  return (
    <Card isFlush>
      <PhotoMosaic assetIds={assetIds} totalCount={totalCount} />
      <View style={styles.body}>
        <FadeIn key={kind} style={styles.texts}>
          <View style={styles.titleRow}>
            {kind === 'complete' && <Icon icon={CircleCheck} size={26} color="success" />}
            {kind === 'problem' && <Icon icon={CircleAlert} size={26} color="warning" />}
            <Text role="heading" variant={isCompact ? 'statistic' : 'title'}>
              {title}
            </Text>
          </View>
          <Text color="secondaryText">{detail}</Text>
        </FadeIn>
        {children}
      </View>
    </Card>
  );
}

export function StatusCardPlaceholder() {
  return (
    <>
      <Card isFlush accessible role="progressbar" aria-label="Loading backup status">
        <Placeholder height={useMosaicHeight()} radius={0} />
        <View style={styles.body}>
          <View style={styles.placeholderTexts}>
            <Placeholder width="70%" height={26} />
            <Placeholder width="50%" height={16} />
          </View>
          <Placeholder height={52} radius={radii.button} />
        </View>
      </Card>
      <Card>
        <Placeholder width="60%" height={40} radius={radii.cover} />
        <Placeholder height={6} />
        <Placeholder width="35%" height={14} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  body: { padding: spacing.lg, gap: 14 },
  texts: { gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  placeholderTexts: { gap: 10 },
});
