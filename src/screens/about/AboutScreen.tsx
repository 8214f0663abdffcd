import Code from 'lucide-react-native/icons/code';
import FileText from 'lucide-react-native/icons/file-text';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import { Image, StyleSheet } from 'react-native';
import { useAppVersion } from '../../queries/useAppVersion';
import appIcon from '../../ui/images/app-icon.png';
import { ListSection } from '../../ui/ListSection';
import { Screen } from '../../ui/Screen';
import { StatusHero } from '../../ui/StatusHero';
import { HelpRow } from './HelpRow';

export function AboutScreen() {
  const appVersion = useAppVersion();
  return (
    <Screen>
      <StatusHero
        illustration={<Image source={appIcon} aria-hidden style={styles.icon} />}
        title="Photo Backup USB"
        message={`Version ${appVersion ?? ''}`}
      />
      <ListSection title="Help">
        <HelpRow topic="drives" icon={HardDrive} />
        <HelpRow topic="restore" icon={Images} />
      </ListSection>
      <ListSection title="Legal" footnote="No account and no analytics. Your photos go only to your drive.">
        <HelpRow topic="privacy" icon={Lock} />
        <HelpRow topic="terms" icon={FileText} />
        <HelpRow topic="licences" icon={Code} />
      </ListSection>
    </Screen>
  );
}

const styles = StyleSheet.create({
  icon: { width: 104, height: 104, borderRadius: 24 },
});
