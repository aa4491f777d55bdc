import { StyleSheet, View } from 'react-native';
import { TARGET } from './theme';
import { Words } from './Words';

/** One figure and its caption, on a line. */
export function Banner({ caption, figure }: { caption: string; figure: string }) {
  return (
    <View accessible aria-label={`${caption}: ${figure}`} style={styles.line}>
      <Words kind="figure">{figure}</Words>
      <Words kind="label" tone="muted">
        {caption}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 12,
  },
});
