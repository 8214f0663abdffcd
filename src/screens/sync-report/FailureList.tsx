import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ErrorCode } from '../../ports/errors';
import { useCapabilities } from '../../queries/useDevice';
import type { RunFailure } from '../../sync/types';
import { getErrorMessage } from '../../ui/errorMessages';
import { formatBytes, formatCount } from '../../ui/format';
import { IconDisc } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { ListSection } from '../../ui/ListSection';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { Thumbnail } from '../../ui/Thumbnail';

const COLLAPSED_ROW_COUNT = 3;

function FailureRow({ failure, subtitle }: { failure: RunFailure; subtitle: string }) {
  const fileName = failure.fileName ?? 'Photo or video';
  return (
    <ListRow
      title={failure.byteSize === null ? fileName : `${fileName} · ${formatBytes(failure.byteSize)}`}
      titleVariant="bodyStrong"
      subtitle={subtitle}
      leading={
        <View style={styles.thumbnail}>
          <Thumbnail assetId={failure.assetId === '' ? null : failure.assetId} size={52} />
          <View style={styles.badge}>
            <IconDisc icon={X} tone="danger" />
          </View>
        </View>
      }
    />
  );
}

/** Gives the reason once: in the row of a single failure, or above several. */
function FailureGroup({ errorCode, failures }: { errorCode: ErrorCode; failures: RunFailure[] }) {
  const reason = getErrorMessage(errorCode, useCapabilities());
  const [rowCount, setRowCount] = useState(COLLAPSED_ROW_COUNT);
  const isSingle = failures.length === 1;
  return (
    <ListSection>
      {!isSingle && (
        <ListRow
          title={`${formatCount(failures.length)} items with the same problem`}
          titleVariant="bodyStrong"
          subtitle={reason}
        />
      )}
      {failures.slice(0, rowCount).map((failure, index) => (
        <FailureRow
          key={index}
          failure={failure}
          subtitle={isSingle ? reason : failure.albumTitle || 'From an earlier backup'}
        />
      ))}
      {failures.length > rowCount && (
        <ListRow
          title={`Show ${formatCount(failures.length - rowCount)} more`}
          titleVariant="bodyStrong"
          titleColor="accent"
          trailing={null}
          onPress={() => {
            setRowCount(failures.length);
          }}
        />
      )}
    </ListSection>
  );
}

interface FailureListProps {
  failures: RunFailure[];
  /** Can exceed `failures.length`, which is capped. */
  failedCount: number;
}

export function FailureList({ failures, failedCount }: FailureListProps) {
  const errorCodes = [...new Set(failures.map(({ errorCode }) => errorCode))];
  return (
    <>
      {errorCodes.map((errorCode) => (
        <FailureGroup
          key={errorCode}
          errorCode={errorCode}
          failures={failures.filter((failure) => failure.errorCode === errorCode)}
        />
      ))}
      {failedCount > failures.length && (
        <Text variant="caption" color="secondaryText" style={styles.footnote}>
          {`${formatCount(failedCount - failures.length)} more failed. Open an album and choose Failed to see which.`}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { alignSelf: 'flex-start', marginVertical: spacing.xs },
  badge: { position: 'absolute', right: -5, bottom: -5 },
  footnote: { paddingHorizontal: spacing.lg },
});
