import Folder from 'lucide-react-native/icons/folder';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Usb from 'lucide-react-native/icons/usb';
import { TRIAL_DAY_COUNT, type Entitlement } from '../../entitlement/deriveEntitlement';
import type { RootScreenProps } from '../../navigation/routes';
import { useEntitlement } from '../../queries/useEntitlement';
import { Button } from '../../ui/Button';
import { Footnote } from '../../ui/Footnote';
import { formatQuantity } from '../../ui/format';
import { Headline } from '../../ui/Headline';
import { PhotosOnDrive } from '../../ui/illustrations/DriveIllustration';
import { IntroScreen } from '../../ui/IntroScreen';
import { useIllustrationHeight } from '../../ui/StatusHero';
import { StepList, type Step } from '../../ui/StepList';
import { useLayout } from '../../ui/useLayout';

const STEPS: Step[] = [
  {
    icon: Usb,
    title: 'Connect a drive',
    description: 'A USB-C drive or SSD. Older phones need a powered adapter.',
  },
  { icon: Folder, title: 'Choose a folder', description: 'Each album becomes an ordinary folder.' },
  { icon: RefreshCw, title: 'Sync', description: "Originals first, then only what's new." },
];

function getTrialNotice(entitlement: Entitlement): string {
  switch (entitlement.status) {
    case 'trial':
      return `Everything is unlocked for ${formatQuantity(entitlement.remainingDayCount, 'day')}.`;
    case 'pro':
    case 'legacy':
      return 'Everything is unlocked.';
    case 'free':
      return 'Browsing is free. Backing up needs Pro.';
  }
}

export function OnboardingScreen({ navigation }: RootScreenProps<'Onboarding'>) {
  const { data: entitlement } = useEntitlement();
  const illustrationHeight = useIllustrationHeight(236);
  const { isCompact } = useLayout();
  return (
    <IntroScreen
      kind="fullScreen"
      footer={
        <>
          <Button
            label="Continue"
            onPress={() => {
              navigation.navigate('PhotoAccess');
            }}
          />
          <Footnote>
            {getTrialNotice(entitlement ?? { status: 'trial', remainingDayCount: TRIAL_DAY_COUNT })}
          </Footnote>
        </>
      }
    >
      <PhotosOnDrive height={illustrationHeight} light="on" />
      <Headline
        variant={isCompact ? 'title' : 'largeTitle'}
        title={'Your photos,\non your own drive'}
        message="No cloud, no computer, no account."
      />
      <StepList steps={STEPS} />
    </IntroScreen>
  );
}
