import { useLayoutEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { ActionButton, type Action } from './ActionButton';
import { useTapGuard } from './TapGuard';
import { CORNER, useColours } from './theme';
import { Words } from './Words';

interface Props {
  title: string;
  text?: string;
  /** Each also closes the prompt. */
  actions: Action[];
  dismissLabel?: string;
  onClose(): void;
  /** Keeps to the top of the screen, clear of the keyboard. */
  forTyping?: boolean;
  children?: ReactNode;
}

/** A question over the screen. It is open for as long as it is rendered. */
export function Prompt(props: Props) {
  const { title, text, actions, dismissLabel = 'Cancel', onClose, forTyping, children } = props;
  const { elevation } = useColours();
  const guard = useTapGuard();
  useLayoutEffect(() => {
    guard();
    return guard;
  }, [guard]);
  return (
    <Portal>
      <Modal
        visible
        dismissable={!forTyping}
        dismissableBackButton
        onDismiss={onClose}
        style={forTyping && styles.top}
        contentContainerStyle={[styles.sheet, { backgroundColor: elevation.level3 }]}
      >
        <ScrollView
          role="dialog"
          aria-label={title}
          keyboardShouldPersistTaps="handled"
          style={styles.scroller}
          contentContainerStyle={styles.content}
        >
          <Words kind="title" role="heading">
            {title}
          </Words>
          {text && <Words style={styles.text}>{text}</Words>}
          {children}
          {actions.map(action => (
            <ActionButton
              key={action.label}
              {...action}
              onPress={() => {
                onClose();
                action.onPress();
              }}
            />
          ))}
          <ActionButton kind="plain" label={dismissLabel} onPress={onClose} />
        </ScrollView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  top: { justifyContent: 'flex-start', paddingTop: 24 },
  sheet: {
    width: '90%',
    maxWidth: 420,
    maxHeight: '90%',
    alignSelf: 'center',
    borderRadius: CORNER,
  },
  scroller: { flexGrow: 0 },
  content: { gap: 8, padding: 20, paddingBottom: 8 },
  text: { marginBottom: 8 },
});
