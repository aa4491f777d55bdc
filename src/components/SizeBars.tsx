import { StyleSheet, View } from 'react-native';
import { sizeChange } from '../utils/media/savings';
import { formatBytes } from '../utils/media/units';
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
      <Words kind="hero" tone="onYellow">
        {figure}{' '}
        <Words kind="title" tone="onYellow" style={styles.direction}>
          {direction}
        </Words>
      </Words>
      {bar('Before', before)}
      {bar('After', after)}
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { gap: 6, padding: 16, paddingTop: 8, backgroundColor: YELLOW, borderRadius: CORNER },
  // A nested line height would override the headline's on Android.
  direction: { lineHeight: undefined },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  bar: { height: 16, borderWidth: RULE, borderColor: BLACK },
  solid: { backgroundColor: BLACK },
});
