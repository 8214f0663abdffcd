import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useColorScheme } from 'react-native';
import { useSettings } from '../queries/useSettings';
import { AboutScreen } from '../screens/about/AboutScreen';
import { HelpScreen } from '../screens/about/HelpScreen';
import { AlbumDetailScreen } from '../screens/album-detail/AlbumDetailScreen';
import { ItemSheet } from '../screens/album-detail/ItemSheet';
import { ChooseDestinationScreen } from '../screens/destination/ChooseDestinationScreen';
import { FlaggedScreen } from '../screens/flagged/FlaggedScreen';
import { SplashScreen } from '../screens/launch/SplashScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { PhotoAccessScreen } from '../screens/onboarding/PhotoAccessScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { SyncHistoryScreen } from '../screens/sync-history/SyncHistoryScreen';
import { SyncProgressScreen } from '../screens/sync-progress/SyncProgressScreen';
import { SyncToasts } from '../screens/sync-progress/SyncToasts';
import { SyncReportScreen } from '../screens/sync-report/SyncReportScreen';
import { useColors } from '../ui/theme';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

function useNavigationTheme(): Theme {
  const colors = useColors();
  return {
    dark: useColorScheme() === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.separator,
      notification: colors.danger,
    },
  };
}

export function RootNavigator() {
  const colors = useColors();
  const theme = useNavigationTheme();
  const settings = useSettings();
  if (settings === undefined) return <SplashScreen />;

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{
          title: '',
          // An empty title would still be a heading to screen readers.
          headerTitle: () => null,
          // Android hides the back arrow beside a custom title that renders nothing.
          headerBackVisible: true,
          headerBackButtonDisplayMode: 'minimal',
          headerShadowVisible: false,
          headerStyle: { backgroundColor: colors.background },
          headerTintColor: colors.accent,
          headerTitleAlign: 'center',
          headerTitleStyle: { color: colors.text, fontSize: 17, fontWeight: '600' },
        }}
      >
        {settings.isOnboardingComplete ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false }} />
            <Stack.Screen name="ChooseDestination" component={ChooseDestinationScreen} />
            <Stack.Screen name="AlbumDetail" component={AlbumDetailScreen} />
            <Stack.Screen name="SyncProgress" component={SyncProgressScreen} />
            <Stack.Screen name="SyncReport" component={SyncReportScreen} />
            <Stack.Screen name="SyncHistory" component={SyncHistoryScreen} />
            <Stack.Screen name="Flagged" component={FlaggedScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            <Stack.Screen name="Help" component={HelpScreen} />
            <Stack.Screen name="ItemSheet" component={ItemSheet} options={{ presentation: 'modal' }} />
            <Stack.Screen
              name="Paywall"
              component={PaywallScreen}
              options={{ presentation: 'fullScreenModal', headerShown: false }}
            />
          </>
        ) : (
          <>
            <Stack.Screen name="Onboarding" component={OnboardingScreen} options={{ headerShown: false }} />
            <Stack.Screen name="PhotoAccess" component={PhotoAccessScreen} />
          </>
        )}
      </Stack.Navigator>
      <SyncToasts />
    </NavigationContainer>
  );
}
