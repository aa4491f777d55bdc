import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useTapGuard } from '../components/TapGuard';
import { CompareScreen } from '../screens/CompareScreen';
import { ProcessingScreen } from '../screens/ProcessingScreen';
import { ResultScreen } from '../screens/ResultScreen';
import { Shell } from '../screens/Shell';
import { SummaryScreen } from '../screens/SummaryScreen';
import { ToolScreen } from '../screens/tools/ToolScreen';
import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createStackNavigator<StackRoutes>();

export function RootNavigator() {
  const { dark, colors } = useTheme();
  const guard = useTapGuard();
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
        <Stack.Navigator
          screenListeners={{ focus: guard }}
          screenOptions={{ headerShown: false, cardStyle: styles.card }}
        >
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="Tool" component={ToolScreen} />
          <Stack.Screen name="Processing" component={ProcessingScreen} />
          <Stack.Screen name="Summary" component={SummaryScreen} />
          <Stack.Screen name="Result" component={ResultScreen} />
          {/* A drag from the edge moves the picture, and must not go back. */}
          <Stack.Screen
            name="Compare"
            component={CompareScreen}
            options={{ gestureEnabled: false }}
          />
        </Stack.Navigator>
      </NavigationContainer>
    </Shell>
  );
}

// In a browser a card would otherwise grow with its content, and take the footer out of view.
const styles = StyleSheet.create({ card: { flex: 1 } });
