import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import Video from 'react-native-video';
import { Glyph } from './Glyph';
import { BLACK, CORNER, YELLOW } from './theme';
import { Words } from './Words';

interface Props {
  url: string;
  posterUrl: string | null;
  /** Off while another screen covers this one, so that the player holds no decoder. */
  active: boolean;
}

/** A still until it is tapped. Players cannot show every format that FFmpeg can compress. */
export function Preview({ url, posterUrl, active }: Props) {
  const [state, setState] = useState<'still' | 'playing' | 'unplayable'>('still');
  if (state === 'playing' && !active) {
    setState('still');
  }
  return (
    <View style={styles.frame}>
      {state === 'playing' ? (
        <Video
          source={{ uri: url }}
          controls
          paused={false}
          resizeMode="contain"
          ignoreSilentSwitch="ignore"
          style={styles.fill}
          onError={() => setState('unplayable')}
          // A browser plays the sound alone when it lacks the picture's codec.
          onLoad={({ naturalSize }) => naturalSize.width === 0 && setState('unplayable')}
        />
      ) : (
        posterUrl && (
          <Image aria-hidden source={{ uri: posterUrl }} resizeMode="contain" style={styles.fill} />
        )
      )}
      {state === 'still' && (
        <TouchableRipple
          role="button"
          aria-label="Play"
          onPress={() => setState('playing')}
          rippleColor={`${YELLOW}22`}
          style={[styles.fill, styles.corner]}
        >
          <View style={styles.play}>
            <Glyph name="play" colour={BLACK} size={32} />
          </View>
        </TouchableRipple>
      )}
      {state === 'unplayable' && (
        <Words kind="small" role="note" style={styles.note}>
          This device can't play this format. That doesn't stop compression.
        </Words>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 200,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    backgroundColor: '#000000',
    borderRadius: CORNER,
  },
  fill: { position: 'absolute', top: 0, left: 0, width: '100%', height: '100%' },
  corner: { alignItems: 'flex-start', justifyContent: 'flex-end' },
  play: { padding: 8, backgroundColor: YELLOW },
  note: { padding: 8, color: YELLOW, backgroundColor: BLACK },
});
