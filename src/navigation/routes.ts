import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type HelpTopic = 'privacy' | 'terms' | 'licences' | 'drives' | 'restore';

export type TabParamList = {
  Home: undefined;
  Albums: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  PhotoAccess: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ChooseDestination: undefined;
  AlbumDetail: { albumId: string };
  ItemSheet: { albumId: string; assetId: string };
  SyncProgress: undefined;
  SyncReport: { runId: number };
  SyncHistory: undefined;
  Flagged: undefined;
  About: undefined;
  Help: { topic: HelpTopic };
  Paywall: undefined;
};

export type RootScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

/** Inside a tab, stack actions such as `navigate` and `popTo` bubble up to the root stack. */
export function useRootNavigation(): NativeStackNavigationProp<RootStackParamList> {
  return useNavigation<NativeStackNavigationProp<RootStackParamList>>();
}
