import type { ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { darkTheme, lightTheme } from './theme';

export function ThemeProvider({ children }: { children: ReactNode }) {
  const dark = useColorScheme() === 'dark';
  return (
    <PaperProvider theme={dark ? darkTheme : lightTheme}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      {children}
    </PaperProvider>
  );
}
