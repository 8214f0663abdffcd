import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, View } from 'react-native';
import type { Capabilities } from '../../ports/device';
import type { ErrorCode } from '../../ports/errors';
import { Banner } from '../../ui/Banner';
import { Button, type Action } from '../../ui/Button';
import { getErrorMessage } from '../../ui/errorMessages';
import { Headline } from '../../ui/Headline';
import { DriveIllustration } from '../../ui/illustrations/DriveIllustration';
import { IntroScreen } from '../../ui/IntroScreen';
import { spacing } from '../../ui/theme';

interface ErrorScreenProps {
  title: string;
  errorCode: ErrorCode;
  capabilities: Capabilities;
  action: Action;
}

export function ErrorScreen({ title, errorCode, capabilities, action }: ErrorScreenProps) {
  const message =
    errorCode === 'unknown'
      ? 'The app ran into an unexpected problem.'
      : getErrorMessage(errorCode, capabilities);
  return (
    <IntroScreen kind="fullScreen" footer={<Button {...action} />}>
      <View style={styles.illustration}>
        <DriveIllustration width={150} light="warning" />
      </View>
      <Headline title={title} message={message} />
      <Banner icon={ShieldCheck} message="This doesn't affect the photos on your phone or on your drive." />
    </IntroScreen>
  );
}

const styles = StyleSheet.create({
  illustration: { alignSelf: 'center', paddingBottom: spacing.sm },
});
