import FileSearch from 'lucide-react-native/icons/file-search';
import type { RootScreenProps } from '../../navigation/routes';
import { useDismissButton } from '../../navigation/useDismissButton';
import { useActiveDestination } from '../../queries/useDestinations';
import { useRunReport, useRuns } from '../../queries/useRuns';
import { useIsRunActive } from '../../queries/useSyncSnapshot';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ReportDetails } from './ReportDetails';
import { ReportProblems } from './ReportProblems';
import { ReportSummary } from './ReportSummary';
import { useReportActions, type ReportContext } from './useReportActions';

function Report(context: ReportContext) {
  const { report, isLatest, isDriveConnected } = context;
  const [mainAction, ...otherActions] = useReportActions(context);
  const isRunActive = useIsRunActive();
  const isSafeToUnplug = isLatest && isDriveConnected && !isRunActive && report.run.state === 'completed';
  return (
    <Screen footer={mainAction && <Button {...mainAction} />}>
      <ReportSummary report={report} isSafeToUnplug={isSafeToUnplug} />
      <ReportProblems report={report} />
      <ReportDetails report={report} isLatest={isLatest} />
      {otherActions.map((action) => (
        <Button key={action.label} {...action} />
      ))}
    </Screen>
  );
}

export function SyncReportScreen({ route }: RootScreenProps<'SyncReport'>) {
  const report = useRunReport(route.params.runId);
  const { data: runs } = useRuns();
  const destination = useActiveDestination();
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

  const isDriveConnected = destination?.id === report.run.destinationId && destination.state === 'connected';
  return (
    <Report report={report} isLatest={runs[0]?.id === report.run.id} isDriveConnected={isDriveConnected} />
  );
}
