import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Images from 'lucide-react-native/icons/images';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet } from 'react-native';
import { AlbumsScreen } from '../screens/albums/AlbumsScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { Icon, type IconComponent } from '../ui/Icon';
import { useColors } from '../ui/theme';
import { useLayout } from '../ui/useLayout';
import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(icon: IconComponent): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused }) => <Icon icon={icon} size={24} color={focused ? 'accent' : 'secondaryText'} />,
  };
}

export function TabNavigator() {
  const colors = useColors();
  const { isWide } = useLayout();
  const sidebarOptions: BottomTabNavigationOptions = {
    tabBarPosition: 'left',
    tabBarLabelPosition: 'beside-icon',
    tabBarActiveBackgroundColor: colors.accentTint,
    tabBarStyle: styles.sidebar,
  };
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        // The bar has a fixed height, which clips scaled labels.
        tabBarAllowFontScaling: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.secondaryText,
        ...(isWide ? sidebarOptions : { tabBarLabelStyle: styles.tabLabel }),
      }}
    >
      <Tab.Screen name="Home" component={HomeScreen} options={createTabOptions(HardDrive)} />
      <Tab.Screen name="Albums" component={AlbumsScreen} options={createTabOptions(Images)} />
      <Tab.Screen name="Settings" component={SettingsScreen} options={createTabOptions(Settings)} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  sidebar: { minWidth: 220 },
  tabLabel: { fontSize: 11, lineHeight: 14, flexShrink: 0 },
});
