import History from 'lucide-react-native/icons/history';
import { FlatList, StyleSheet, View } from 'react-native';
import { useRootNavigation } from '../../navigation/routes';
import { useCurrentTime } from '../../queries/useDevice';
import { useRuns } from '../../queries/useRuns';
import type { SyncRun } from '../../sync/types';
import { CardRow } from '../../ui/CardRow';
import { EmptyState } from '../../ui/EmptyState';
import { formatDateTime, formatQuantity } from '../../ui/format';
import { IconTile } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Screen, ScreenFrame, ScreenTitle, useContentStyle } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { formatRunName, getRunHeadline } from '../sync-report/describeRun';

const TITLE = 'Sync History';

function RunRow({ run }: { run: SyncRun }) {
  const navigation = useRootNavigation();
  const date = formatDateTime(run.endedAt ?? run.startedAt, useCurrentTime());
  const { title, tone, icon } = getRunHeadline(run);
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={title}
      titleVariant="bodyStrong"
      subtitle={`${date} · ${formatRunName(run)}`}
      onPress={() => {
        if (run.state === 'scanning' || run.state === 'copying') navigation.navigate('SyncProgress');
        else navigation.navigate('SyncReport', { runId: run.id });
      }}
    >
      {run.deletedCount > 0 && (
        <Text variant="caption" color="secondaryText">
          {`Cleanup deleted ${formatQuantity(run.deletedCount, 'copy', 'copies')}`}
        </Text>
      )}
    </ListRow>
  );
}

export function SyncHistoryScreen() {
  const { data: runs } = useRuns();
  const contentStyle = useContentStyle();

  if (runs === undefined) return <Screen title={TITLE} />;
  const [latestRun] = runs;
  if (latestRun === undefined) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon={History}
          title="No syncs yet"
          message="Tap Sync All on Home. Each sync is listed here with what it copied."
        />
      </Screen>
    );
  }

  return (
    <ScreenFrame>
      <FlatList
        data={runs}
        keyExtractor={(run) => String(run.id)}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <View style={styles.header}>
            <ScreenTitle title={TITLE} />
            <Text color="secondaryText">{`Syncs and checks on ${latestRun.volumeName}, newest first.`}</Text>
          </View>
        }
        renderItem={({ item: run, index }) => (
          <CardRow isFirst={index === 0} isLast={index === runs.length - 1}>
            <RunRow run={run} />
          </CardRow>
        )}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.lg },
});
