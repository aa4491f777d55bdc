import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Glyph } from './Glyph';
import { TARGET } from './theme';
import { useTone, type Tone } from './Words';

interface Props {
  icon: string;
  label: string;
  tone?: Tone;
  onPress(): void;
}

export function IconAction({ icon, label, tone = 'ink', onPress }: Props) {
  return (
    <TouchableRipple role="button" aria-label={label} onPress={onPress} style={styles.target}>
      <Glyph name={icon} colour={useTone(tone)} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: { width: TARGET, minHeight: TARGET, alignItems: 'center', justifyContent: 'center' },
});
