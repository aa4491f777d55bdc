import type { ReactNode } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator, TouchableRipple } from 'react-native-paper';
import { Glyph } from './Glyph';
import { BLACK, CORNER, TARGET, YELLOW } from './theme';

const BUTTONS = {
  play: { label: 'Play', icon: 'play' },
  pause: { label: 'Pause', icon: 'pause' },
  wait: { label: 'Stop making the preview', icon: null },
};

interface Props {
  /** The last one is on top. One beneath it shows until that has loaded, so nothing flickers. */
  stillUrls: readonly string[];
  /** For a file that has only sound. */
  soundOnly?: boolean;
  /** Null where the player has controls of its own. */
  button: keyof typeof BUTTONS | null;
  onPress(): void;
  style: StyleProp<ViewStyle>;
  /** The player, over the stills. */
  children?: ReactNode;
}

/** The black stage for a video. All of it is the button. */
export function Preview({ stillUrls, soundOnly, button, onPress, style, children }: Props) {
  const { label, icon } = BUTTONS[button ?? 'play'];
  return (
    <View testID="preview" style={[styles.stage, style]}>
      {soundOnly && <Glyph name="waveform" colour={YELLOW} size={56} />}
      {stillUrls.map(uri => (
        <Image
          key={uri}
          aria-hidden
          source={{ uri }}
          resizeMode="contain"
          fadeDuration={0}
          style={styles.fill}
        />
      ))}
      {children}
      {button && (
        <TouchableRipple
          role="button"
          aria-label={label}
          onPress={onPress}
          rippleColor={`${YELLOW}22`}
          style={[styles.fill, styles.corner]}
        >
          <View style={styles.button}>
            {icon ? (
              <Glyph name={icon} colour={BLACK} size={32} />
            ) : (
              <ActivityIndicator aria-hidden size={24} color={BLACK} />
            )}
          </View>
        </TouchableRipple>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: '#000000',
    borderRadius: CORNER,
  },
  fill: { position: 'absolute', top: 0, left: 0, width: '100%', height: '100%' },
  corner: { alignItems: 'flex-start', justifyContent: 'flex-end' },
  button: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: YELLOW,
  },
});
