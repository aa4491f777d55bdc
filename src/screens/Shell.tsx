import { useEffect, type ReactNode } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useColours } from '../components/theme';
import { Toast } from '../components/Toast';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { messageDismissed } from '../store/message';
import { refreshOutputs } from '../store/outputs';

/** Around every screen: waits for the stored state, and shows passing messages. */
export function Shell({ children }: { children: ReactNode }) {
  const dispatch = useAppDispatch();
  const launched = useAppSelector(state => state.health.launched);
  const message = useAppSelector(state => state.message);
  const { background } = useColours();

  useEffect(() => {
    // Files may have been deleted while the app was out of sight.
    const watch = AppState.addEventListener('change', state => {
      if (state === 'active') {
        dispatch(refreshOutputs());
      }
    });
    return () => watch.remove();
  }, [dispatch]);

  return (
    <View style={[styles.fill, { backgroundColor: background }]}>
      {launched ? children : <ActivityIndicator aria-label="Loading" style={styles.fill} />}
      <Toast text={message} onDismiss={() => dispatch(messageDismissed())} />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
