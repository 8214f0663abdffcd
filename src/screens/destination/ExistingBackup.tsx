import Smartphone from 'lucide-react-native/icons/smartphone';
import Users from 'lucide-react-native/icons/users';
import type { DestinationCandidate } from '../../destination/types';
import { Button } from '../../ui/Button';
import { formatDrivePath } from '../../ui/format';
import { Headline } from '../../ui/Headline';
import { PhotosOnDrive } from '../../ui/illustrations/DriveIllustration';
import { IntroScreen } from '../../ui/IntroScreen';
import { useIllustrationHeight } from '../../ui/StatusHero';
import { StepList, type Step } from '../../ui/StepList';
import { useAnnouncement } from '../../ui/useAnnouncement';

const TITLE = 'A backup is already here';

const CASES: Step[] = [
  {
    icon: Smartphone,
    title: 'Yours, from before?',
    description: "Continue it. Photos that are already there aren't copied again.",
  },
  {
    icon: Users,
    title: "Someone else's?",
    description: 'Choose another folder, so that each phone has its own.',
  },
];

interface ExistingBackupProps {
  candidate: DestinationCandidate;
  onContinue: () => void;
  onChooseAnother: () => void;
}

export function ExistingBackup({ candidate, onContinue, onChooseAnother }: ExistingBackupProps) {
  const illustrationHeight = useIllustrationHeight(170);
  useAnnouncement(TITLE);
  return (
    <IntroScreen
      footer={
        <>
          <Button label="Continue this backup" onPress={onContinue} />
          <Button label="Choose another folder" variant="secondary" onPress={onChooseAnother} />
        </>
      }
    >
      <PhotosOnDrive height={illustrationHeight} light="on" />
      <Headline
        title={TITLE}
        message={`${formatDrivePath(candidate)} is from another phone, or from before a reinstall. Its photos stay, whichever you choose.`}
      />
      <StepList steps={CASES} />
    </IntroScreen>
  );
}
