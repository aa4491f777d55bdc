import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { Tool } from '../utils/media/tools/catalogue';

export type TabRoutes = {
  Home: undefined;
  MyFiles: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Tool: { tool: Tool };
  Processing: undefined;
  Summary: undefined;
  Result: { jobId: string };
  Compare: { jobId: string };
};

export type StackProps<Name extends keyof StackRoutes> = StackScreenProps<StackRoutes, Name>;

export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  StackProps<'Tabs'>
>;
