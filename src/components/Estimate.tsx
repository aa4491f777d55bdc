import { StyleSheet, View } from 'react-native';
import { formatBytes } from '../utils/text/units';
import { Words } from './Words';

export function Estimate({
  title,
  bytes,
  detail,
}: {
  title: string;
  bytes: number;
  detail: string;
}) {
  return (
    <View
      accessible
      aria-live="polite"
      aria-label={`${title}: ${formatBytes(bytes)}, ${detail}`}
      style={styles.row}
    >
      <View style={styles.captions}>
        <Words kind="label">{title}</Words>
        <Words kind="small" tone="muted">
          {detail}
        </Words>
      </View>
      <Words kind="figure">{formatBytes(bytes)}</Words>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  captions: { flexGrow: 1, flexBasis: 120 },
});
