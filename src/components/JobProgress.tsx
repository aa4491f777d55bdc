import { Image, StyleSheet, View } from 'react-native';
import { Press } from './Press';
import { BLACK, CORNER, RULE, YELLOW } from './theme';
import { Words } from './Words';

const OPEN_GAP = 110;
const CLOSED_GAP = 44;

/** The press closes on the video as the job goes on. */
export function JobProgress({
  fraction,
  posterUrl,
}: {
  fraction: number;
  posterUrl: string | null;
}) {
  const percent = Math.floor(fraction * 100);
  return (
    <View style={styles.plate}>
      <View style={styles.picture}>
        <Press colour={BLACK} height={200} gap={OPEN_GAP - (OPEN_GAP - CLOSED_GAP) * fraction}>
          {posterUrl && <Image source={{ uri: posterUrl }} style={styles.poster} />}
        </Press>
      </View>
      <Words kind="hero" tone="onYellow" aria-hidden>
        {percent}%
      </Words>
      <View
        accessible
        role="progressbar"
        aria-label="Progress"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { flexGrow: 1, gap: 4, padding: 16, backgroundColor: YELLOW, borderRadius: CORNER },
  picture: { flexGrow: 1, justifyContent: 'center' },
  poster: { width: '100%', height: OPEN_GAP },
  track: { height: 20, borderWidth: RULE, borderColor: BLACK },
  bar: { height: '100%', backgroundColor: BLACK },
});
