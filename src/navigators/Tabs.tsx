import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Glyph } from '../components/Glyph';
import { BLACK, CORNER, YELLOW } from '../components/theme';
import { HomeScreen } from '../screens/HomeScreen';
import { MyFilesScreen } from '../screens/MyFilesScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();
const BAR_HEIGHT = 64;

const tab = (title: string, icon: string): BottomTabNavigationOptions => ({
  title,
  tabBarIcon: ({ focused, color }) => (
    <View style={[styles.icon, focused && styles.focused]}>
      <Glyph name={icon} colour={focused ? BLACK : color} size={22} />
    </View>
  ),
});

export function Tabs() {
  const { colors, fonts } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.onSurface,
        tabBarInactiveTintColor: colors.onSurfaceVariant,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: [fonts.titleMedium, styles.label],
        tabBarStyle: [styles.bar, { height: BAR_HEIGHT + bottom }],
      }}
    >
      <Tab.Screen name="Home" component={HomeScreen} options={tab('Home', 'home-variant')} />
      <Tab.Screen
        name="MyFiles"
        component={MyFilesScreen}
        options={tab('My Files', 'folder-play')}
      />
      <Tab.Screen name="Settings" component={SettingsScreen} options={tab('Settings', 'cog')} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: 3, elevation: 0 },
  icon: { width: 52, height: 28, alignItems: 'center', justifyContent: 'center' },
  focused: { backgroundColor: YELLOW, borderRadius: CORNER },
  label: { fontSize: 15, lineHeight: 20, textTransform: 'uppercase' },
});
