import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ThemeProvider } from './src/components/ThemeProvider';
import { RootNavigator } from './src/navigators/RootNavigator';
import { createStore } from './src/store/createStore';
import { files } from './src/utils/device/files';
import { gallery } from './src/utils/device/gallery';
import { media } from './src/utils/device/media';
import { picker } from './src/utils/device/picker';
import { presence } from './src/utils/device/presence';
import { share } from './src/utils/device/share';
import { storage } from './src/utils/device/storage';

// Outside the component, because Android may rebuild the screens while a job runs.
const store = createStore({ files, gallery, media, picker, presence, share, storage });

export default function App() {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <Provider store={store}>
          <ThemeProvider>
            <RootNavigator />
          </ThemeProvider>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
