import { Portal, Snackbar } from 'react-native-paper';

export function Toast({ text, onDismiss }: { text: string | null; onDismiss(): void }) {
  return (
    text !== null && (
      <Portal>
        <Snackbar key={text} visible onDismiss={onDismiss}>
          {text}
        </Snackbar>
      </Portal>
    )
  );
}
