import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { CompressSettingsScreen } from '../screens/CompressSettingsScreen';
import { ProcessingScreen } from '../screens/ProcessingScreen';
import { ResultScreen } from '../screens/ResultScreen';
import { Shell } from '../screens/Shell';
import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createStackNavigator<StackRoutes>();

export function RootNavigator() {
  const { dark, colors } = useTheme();
  const theme = {
    ...DefaultTheme,
    dark,
    colors: {
      ...DefaultTheme.colors,
      background: colors.background,
      card: colors.background,
      border: colors.outlineVariant,
    },
  };
  return (
    <Shell>
      <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
        <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: styles.card }}>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="CompressSettings" component={CompressSettingsScreen} />
          <Stack.Screen name="Processing" component={ProcessingScreen} />
          <Stack.Screen name="Result" component={ResultScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </Shell>
  );
}

// In a browser a card would otherwise grow with its content, and take the footer out of view.
const styles = StyleSheet.create({ card: { flex: 1 } });
