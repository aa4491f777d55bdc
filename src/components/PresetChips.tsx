import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { PRESET_RULES, type Preset } from '../utils/media/tools/presets';
import { Glyph } from './Glyph';
import { BLACK, CORNER, RULE, TARGET, useColours, YELLOW } from './theme';
import { Words } from './Words';

interface Props<P extends Preset> {
  label: string;
  presets: readonly P[];
  chosen: P;
  captionOf(preset: P): string;
  onChoose(preset: P): void;
}

export function PresetChips<P extends Preset>(props: Props<P>) {
  const { label, presets, chosen, captionOf, onChoose } = props;
  const { outlineVariant } = useColours();
  // Large text gets one chip to a line.
  const minWidth = Math.min(280, 136 * useWindowDimensions().fontScale);
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {presets.map(preset => {
        const checked = preset === chosen;
        return (
          <TouchableRipple
            key={preset}
            role="radio"
            aria-checked={checked}
            onPress={() => onChoose(preset)}
            style={[
              styles.chip,
              { minWidth, borderColor: outlineVariant },
              checked && styles.chosen,
            ]}
          >
            <>
              <View style={styles.title}>
                <Words kind="label" tone={checked ? 'onYellow' : 'ink'}>
                  {PRESET_RULES[preset].label}
                </Words>
                {checked && <Glyph name="check-bold" colour={BLACK} size={18} />}
              </View>
              <Words kind="small" tone={checked ? 'onYellow' : 'muted'}>
                {captionOf(preset)}
              </Words>
            </>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  chip: {
    flexGrow: 1,
    flexBasis: '45%',
    minHeight: TARGET,
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderWidth: RULE,
    borderRadius: CORNER,
  },
  chosen: { backgroundColor: YELLOW, borderColor: YELLOW },
  title: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
