import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Words } from './Words';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <Words kind="action" role="heading">
        {title}
      </Words>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 6, paddingTop: 4 } });
