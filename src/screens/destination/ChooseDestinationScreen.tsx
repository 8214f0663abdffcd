import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Info from 'lucide-react-native/icons/info';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Usb from 'lucide-react-native/icons/usb';
import type { Destination } from '../../destination/types';
import { useRootNavigation } from '../../navigation/routes';
import { useDestinationChoice, type ChoiceState } from '../../queries/useDestinationActions';
import { useDestinations } from '../../queries/useDestinations';
import { useCapabilities } from '../../queries/useDevice';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { formatDriveFormats, getErrorMessage } from '../../ui/errorMessages';
import { formatDrivePath } from '../../ui/format';
import { Headline } from '../../ui/Headline';
import { UnpluggedDrive } from '../../ui/illustrations/DriveIllustration';
import { IntroScreen } from '../../ui/IntroScreen';
import { Screen } from '../../ui/Screen';
import { StepList } from '../../ui/StepList';
import { Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useLayout } from '../../ui/useLayout';
import { ExistingBackup } from './ExistingBackup';
import { KnownDrives } from './KnownDrives';

function ChoiceNotice({ state }: { state: ChoiceState }) {
  const capabilities = useCapabilities();
  const errorMessage = state.step === 'failed' ? getErrorMessage(state.errorCode, capabilities) : null;
  useAnnouncement(errorMessage);
  if (errorMessage !== null) return <Banner icon={CircleAlert} tone="danger" message={errorMessage} />;
  if (state.step !== 'cancelled') return null;
  return (
    <Banner icon={Info} message="No folder was chosen. If your drive wasn't listed, plug it in again." />
  );
}

function Guidance() {
  const capabilities = useCapabilities();
  const { isCompact } = useLayout();
  return (
    <>
      {!isCompact && <UnpluggedDrive light="off" />}
      <Headline title="Choose a backup folder" message="Your albums go inside it." />
      <StepList
        steps={[
          {
            icon: Usb,
            title: 'Plug in your drive',
            description: `Formatted as ${formatDriveFormats(capabilities)}.`,
          },
          {
            icon: FolderOpen,
            title: 'Find it in the file browser',
            description: 'Look for its name in the list.',
          },
          {
            icon: FolderPlus,
            title: 'Pick a folder',
            description: 'Or make a new one for your photos.',
          },
        ]}
      />
    </>
  );
}

interface ActiveDestinationNoticeProps {
  destination: Destination;
  onContinue: () => void;
}

function ActiveDestinationNotice({ destination, onContinue }: ActiveDestinationNoticeProps) {
  const path = formatDrivePath(destination);
  if (destination.state === 'stale') {
    return (
      <Banner
        icon={FolderOpen}
        tone="warning"
        title="Choose the folder again"
        message={`The app can no longer open ${path}. Pick the same folder to carry on without copying anything twice.`}
      />
    );
  }
  if (destination.state !== 'otherInstallation') return null;
  return (
    <Banner
      icon={Smartphone}
      tone="warning"
      title="Another phone uses this folder"
      message={`If ${path} is someone else's backup now, choose another folder. Its photos stay, whichever you choose.`}
      action={{ label: 'Continue this backup', onPress: onContinue }}
    />
  );
}

export function ChooseDestinationScreen() {
  const navigation = useRootNavigation();
  const destinations = useDestinations();
  const { state, pickDirectory, continueBackup } = useDestinationChoice(() => {
    navigation.goBack();
  });
  if (destinations === undefined) return <Screen />;

  if (state.step === 'existingBackup') {
    return (
      <ExistingBackup
        candidate={state.candidate}
        onContinue={() => {
          continueBackup(state.candidate);
        }}
        onChooseAnother={pickDirectory}
      />
    );
  }

  const isChecking = state.step === 'checking';
  const footer = (
    <>
      <ChoiceNotice state={state} />
      <Button
        label={isChecking ? 'Checking the folder…' : 'Choose folder'}
        isBusy={isChecking}
        onPress={pickDirectory}
      />
    </>
  );
  const helpButton = (
    <Button
      label="Which drives work?"
      variant="plain"
      size="small"
      onPress={() => {
        navigation.navigate('Help', { topic: 'drives' });
      }}
    />
  );
  if (destinations.length === 0) {
    return (
      <IntroScreen footer={footer}>
        <Guidance />
        {helpButton}
      </IntroScreen>
    );
  }

  const activeDestination = destinations.find(({ isActive }) => isActive);
  return (
    <Screen title="Your drives" footer={footer}>
      <Text color="secondaryText">
        Each drive keeps its own backup status. To add one, plug it in and choose a folder.
      </Text>
      {activeDestination && (
        <ActiveDestinationNotice
          destination={activeDestination}
          onContinue={() => {
            continueBackup(activeDestination);
          }}
        />
      )}
      <KnownDrives destinations={destinations} />
      {helpButton}
    </Screen>
  );
}
