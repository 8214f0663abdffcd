import FileSearch from 'lucide-react-native/icons/file-search';
import type { RootScreenProps } from '../../navigation/routes';
import { useDismissButton } from '../../navigation/useDismissButton';
import { useActiveDestination } from '../../queries/useDestinations';
import { useRunReport, useRuns } from '../../queries/useRuns';
import { useIsRunActive } from '../../queries/useSyncSnapshot';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ReportActions } from './ReportActions';
import { ReportDetails } from './ReportDetails';
import { ReportProblems } from './ReportProblems';
import { ReportSummary } from './ReportSummary';

export function SyncReportScreen({ route }: RootScreenProps<'SyncReport'>) {
  const report = useRunReport(route.params.runId);
  const { data: runs } = useRuns();
  const destination = useActiveDestination();
  const isRunActive = useIsRunActive();
  useDismissButton('Done');

  if (report === undefined || runs === undefined || destination === undefined) return <Screen />;
  if (report === null) {
    return (
      <Screen>
        <EmptyState
          icon={FileSearch}
          title="This report is no longer available"
          message="Home shows what is on your drive now."
        />
      </Screen>
    );
  }

  const { run } = report;
  const isLatest = runs[0]?.id === run.id;
  const isDriveConnected = destination?.id === run.destinationId && destination.state === 'connected';
  const isSafeToUnplug = isLatest && isDriveConnected && !isRunActive && run.state === 'completed';
  return (
    <Screen
      footer={<ReportActions report={report} isLatest={isLatest} isDriveConnected={isDriveConnected} />}
    >
      <ReportSummary report={report} isSafeToUnplug={isSafeToUnplug} />
      <ReportProblems report={report} />
      <ReportDetails report={report} isLatest={isLatest} />
    </Screen>
  );
}
