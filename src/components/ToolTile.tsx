import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ActivityIndicator, TouchableRipple } from 'react-native-paper';
import { Glyph } from './Glyph';
import { PlayTriangle, Press } from './Press';
import { BLACK, CORNER, YELLOW } from './theme';
import { Words } from './Words';

interface Props {
  name: string;
  promise: string;
  busy: boolean;
  onPress(): void;
}

/** Below this the picture would push the action out of view. */
const ROOM_FOR_PICTURE = 700;

export function ToolTile({ name, promise, busy, onPress }: Props) {
  const { height, fontScale } = useWindowDimensions();
  const action = busy ? 'Reading the video…' : 'Choose a video';
  return (
    <TouchableRipple
      role="button"
      aria-label={`${name}. ${action}`}
      aria-busy={busy}
      disabled={busy}
      onPress={onPress}
      rippleColor={`${BLACK}22`}
      style={styles.tile}
    >
      <>
        <View style={styles.picture}>
          {height / fontScale >= ROOM_FOR_PICTURE && (
            <Press colour={BLACK} gap={100} height={210}>
              <PlayTriangle colour={BLACK} size={76} />
            </Press>
          )}
        </View>
        <View>
          <Words kind="figure" tone="onYellow">
            {name}
          </Words>
          <Words tone="onYellow">{promise}</Words>
        </View>
        <View style={styles.action}>
          <Words kind="action" style={styles.actionLabel}>
            {action}
          </Words>
          {busy ? (
            <ActivityIndicator aria-hidden color={YELLOW} />
          ) : (
            <Glyph name="arrow-right" colour={YELLOW} />
          )}
        </View>
      </>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 16, padding: 16, backgroundColor: YELLOW, borderRadius: CORNER },
  picture: { flexGrow: 1, justifyContent: 'center' },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 16,
    backgroundColor: BLACK,
    borderRadius: CORNER,
  },
  actionLabel: { flexGrow: 1, color: YELLOW },
});
