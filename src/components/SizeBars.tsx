import { StyleSheet, View } from 'react-native';
import { sizeChange } from '../utils/text/savings';
import { formatBytes } from '../utils/text/units';
import { BLACK, CORNER, RULE, YELLOW } from './theme';
import { Words } from './Words';

/** The size change as a headline, over both sizes drawn to scale. */
export function SizeBars({ before, after }: { before: number; after: number }) {
  const { figure, direction } = sizeChange(before, after);
  const bar = (caption: string, bytes: number) => (
    <View>
      <View style={styles.legend}>
        <Words kind="label" tone="onYellow">
          {caption}
        </Words>
        <Words kind="action" tone="onYellow">
          {formatBytes(bytes)}
        </Words>
      </View>
      <View
        style={[
          styles.bar,
          caption === 'After' && styles.solid,
          { width: `${(bytes / Math.max(before, after)) * 100}%` },
        ]}
      />
    </View>
  );
  return (
    <View
      accessible
      aria-label={`${figure} ${direction}, from ${formatBytes(before)} to ${formatBytes(after)}`}
      style={styles.plate}
    >
      <View style={styles.headline}>
        <Words kind="hero" tone="onYellow">
          {figure}
        </Words>
        <Words kind="title" tone="onYellow">
          {direction}
        </Words>
      </View>
      {bar('Before', before)}
      {bar('After', after)}
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { gap: 6, padding: 16, paddingTop: 8, backgroundColor: YELLOW, borderRadius: CORNER },
  headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 12 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  bar: { height: 16, borderWidth: RULE, borderColor: BLACK },
  solid: { backgroundColor: BLACK },
});
