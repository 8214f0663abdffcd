import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import { useBackupStatus } from '../../queries/useBackupStatus';
import { usePermission, useRequestPermission } from '../../queries/usePermission';
import { useUpdateSettings } from '../../queries/useSettings';
import { Button } from '../../ui/Button';
import { formatAssetCount } from '../../ui/format';
import { Headline } from '../../ui/Headline';
import { IconDisc } from '../../ui/Icon';
import { PhotoStack } from '../../ui/illustrations/PhotoStack';
import { IntroScreen } from '../../ui/IntroScreen';
import { useIllustrationHeight } from '../../ui/StatusHero';
import { PermissionNotice } from '../../ui/PermissionNotice';
import { StepList, type Step } from '../../ui/StepList';

const REASONS: Step[] = [
  {
    icon: Images,
    title: 'Your albums, and new photos',
    description: 'With limited access, only the photos you pick are backed up.',
  },
  {
    icon: Eye,
    title: 'Read only',
    description: 'The app never changes or deletes anything in your library.',
  },
  { icon: Lock, title: 'Private', description: 'Your photos go only to your drive.' },
];

function AccessExplanation() {
  const { mutate: requestPermission, isPending } = useRequestPermission();
  const illustrationHeight = useIllustrationHeight(170);
  return (
    <IntroScreen
      footer={<Button label="Set up photo access" isBusy={isPending} onPress={requestPermission} />}
    >
      <PhotoStack height={illustrationHeight} badge={<IconDisc icon={Lock} size={52} />} />
      <Headline
        title="Full access, for a full backup"
        message="Your phone will ask which photos this app may read. Choose all of them."
      />
      <StepList steps={REASONS} />
    </IntroScreen>
  );
}

function AccessGranted() {
  const status = useBackupStatus();
  const illustrationHeight = useIllustrationHeight(190);
  const assetCount = status?.libraryAssetCount ?? 0;
  const nextStep = 'Next, plug in your drive and choose a folder on it.';
  const findings = `Found ${formatAssetCount(assetCount)}.`;
  return (
    <>
      <PhotoStack
        assetIds={status?.previewAssetIds}
        height={illustrationHeight}
        badge={<IconDisc icon={Check} tone="success" size={52} />}
      />
      <Headline title="Full access is on" message={assetCount > 0 ? `${findings} ${nextStep}` : nextStep} />
    </>
  );
}

function AccessPartial() {
  const status = useBackupStatus();
  const illustrationHeight = useIllustrationHeight(170);
  return (
    <>
      <PhotoStack
        assetIds={status?.previewAssetIds}
        height={illustrationHeight}
        badge={<IconDisc icon={Lock} tone="warning" size={52} />}
      />
      <Headline title="Almost ready" message="You can change this at any time." />
      <PermissionNotice />
    </>
  );
}

export function PhotoAccessScreen() {
  const permission = usePermission();
  const { mutate: updateSettings } = useUpdateSettings();
  const completeOnboarding = () => {
    updateSettings({ isOnboardingComplete: true });
  };

  switch (permission) {
    case undefined:
      return <IntroScreen />;
    case 'undetermined':
      return <AccessExplanation />;
    case 'denied':
      return (
        <IntroScreen
          footer={<Button label="Continue without access" variant="plain" onPress={completeOnboarding} />}
        >
          <PermissionNotice />
        </IntroScreen>
      );
    case 'full':
    case 'limited':
    case 'redacted':
      return (
        <IntroScreen footer={<Button label="Get started" onPress={completeOnboarding} />}>
          {permission === 'full' ? <AccessGranted /> : <AccessPartial />}
        </IntroScreen>
      );
  }
}
