import { Image, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Glyph } from './Glyph';
import { IconAction } from './IconAction';
import { SwipeRow } from './SwipeRow';
import { BLACK, CORNER, useColours, YELLOW } from './theme';
import { Words } from './Words';

interface Props {
  name: string;
  toolIcon: string;
  thumbnailUrl: string | null;
  sizes: string;
  saving: string | null;
  date: string;
  status: string;
  fault: boolean;
  onOpen(): void;
  onRemove(): void;
}

export function JobRow(props: Props) {
  const { name, toolIcon, thumbnailUrl, sizes, saving, date, status, fault } = props;
  const { surfaceVariant, outlineVariant } = useColours();
  return (
    <SwipeRow onSwipe={props.onRemove}>
      {swiping => (
        <View role="listitem" style={[styles.row, { borderColor: outlineVariant }]}>
          <TouchableRipple
            role="button"
            disabled={swiping}
            onPress={props.onOpen}
            style={styles.main}
          >
            <>
              <View aria-hidden style={[styles.thumbnail, { backgroundColor: surfaceVariant }]}>
                {thumbnailUrl && <Image source={{ uri: thumbnailUrl }} style={styles.thumbnail} />}
                <View style={styles.badge}>
                  <Glyph name={toolIcon} colour={BLACK} size={14} />
                </View>
              </View>
              <View style={styles.words}>
                <Words kind="small" numberOfLines={1} ellipsizeMode="middle" style={styles.name}>
                  {name}
                </Words>
                <Words kind="label">{sizes}</Words>
                <Words kind="small" tone={fault ? 'fault' : 'muted'}>
                  {saving ? `${status} · ${saving}` : status}
                </Words>
                <Words kind="small" tone="muted">
                  {date}
                </Words>
              </View>
            </>
          </TouchableRipple>
          <IconAction
            icon="delete-outline"
            tone="muted"
            label={`Remove ${name}`}
            onPress={props.onRemove}
          />
        </View>
      )}
    </SwipeRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: 16, borderBottomWidth: 1 },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
  thumbnail: { width: 76, height: 76, borderRadius: CORNER },
  badge: { position: 'absolute', left: 0, bottom: 0, padding: 3, backgroundColor: YELLOW },
  words: { flex: 1 },
  name: { fontWeight: '600' },
});
