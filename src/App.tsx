import { StatusBar, StyleSheet, useColorScheme, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './ports/services';
import { ApplicationProvider } from './queries/ApplicationProvider';
import { useLaunch } from './queries/useLaunch';
import { ErrorBoundary } from './screens/launch/ErrorBoundary';
import { ErrorScreen } from './screens/launch/ErrorScreen';
import { SplashScreen } from './screens/launch/SplashScreen';
import { useColors } from './ui/theme';
import { ToastHost } from './ui/toast';

interface AppProps {
  services: Services;
}

function AppContent({ services }: AppProps) {
  const { launchState, retryLaunch } = useLaunch(services);
  const { capabilities } = services.device;
  switch (launchState.status) {
    case 'opening':
      return <SplashScreen />;
    case 'failed':
      return (
        <ErrorScreen
          title="The app couldn't start"
          errorCode={launchState.errorCode}
          capabilities={capabilities}
          action={{ label: 'Try again', onPress: retryLaunch }}
        />
      );
    case 'ready':
      // The application outlives a restart of the screens, so a run in progress continues.
      return (
        <ErrorBoundary capabilities={capabilities}>
          <ApplicationProvider application={launchState.application}>
            <RootNavigator />
          </ApplicationProvider>
        </ErrorBoundary>
      );
  }
}

export function App({ services }: AppProps) {
  const colors = useColors();
  return (
    <SafeAreaProvider>
      <StatusBar barStyle={useColorScheme() === 'dark' ? 'light-content' : 'dark-content'} />
      <View role="main" style={[styles.root, { backgroundColor: colors.background }]}>
        <AppContent services={services} />
        <ToastHost />
      </View>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
