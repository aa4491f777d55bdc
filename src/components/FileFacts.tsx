import { StyleSheet, View } from 'react-native';
import { Words } from './Words';

export function FileFacts({ name, facts }: { name: string; facts: string[] }) {
  return (
    <View accessible>
      <Words kind="small" numberOfLines={3} style={styles.name}>
        {name}
      </Words>
      <Words kind="small" tone="muted">
        {facts.join(' · ')}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({ name: { fontWeight: '600' } });
