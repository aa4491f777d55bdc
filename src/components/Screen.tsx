import { useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconAction } from './IconAction';
import { RULE, useColours } from './theme';
import { Words } from './Words';

interface Props {
  title: string;
  onBack?(): void;
  /** At the end of the title's line. */
  corner?: ReactNode;
  /** Stays in view under the content. */
  footer?: ReactNode;
  /** The tab bar keeps clear of the home bar instead. */
  aboveTabs?: boolean;
  /** The content is a list that scrolls by itself. */
  ownScrolling?: boolean;
  /** Scrolls to the end when the content grows, to show controls that have just appeared. */
  followEnd?: boolean;
  children?: ReactNode;
}

export function Screen(props: Props) {
  const { title, onBack, corner, footer, aboveTabs, ownScrolling, followEnd, children } = props;
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const colours = useColours();
  return (
    <SafeAreaView
      edges={aboveTabs ? ['top', 'left', 'right'] : undefined}
      style={[styles.fill, { backgroundColor: colours.background }]}
    >
      <View style={styles.column}>
        <View style={[styles.header, !onBack && styles.indented]}>
          {onBack && <IconAction icon="arrow-left" label="Back" onPress={onBack} />}
          <Words kind="title" role="heading" style={styles.fill}>
            {title}
          </Words>
          {corner}
        </View>
        {ownScrolling ? (
          children
        ) : (
          <ScrollView
            ref={scroller}
            onContentSizeChange={() => followEnd && scroller.current?.scrollToEnd()}
            style={styles.fill}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        )}
        {footer && (
          <View style={[styles.footer, { borderColor: colours.onSurface }]}>{footer}</View>
        )}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: 600, alignSelf: 'center' },
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 60, paddingHorizontal: 4 },
  indented: { paddingLeft: 16 },
  content: { flexGrow: 1, gap: 16, paddingHorizontal: 16, paddingBottom: 16 },
  footer: { gap: 8, marginHorizontal: 16, paddingVertical: 12, borderTopWidth: RULE },
});
