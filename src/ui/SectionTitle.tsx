import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

export function SectionTitle({ title, value, hint }: { title: string; value?: string; hint?: string }) {
  return (
    <View style={styles.section}>
      <View style={styles.line}>
        <AppText variant="title" role="heading" style={styles.title}>
          {title}
        </AppText>
        {value !== undefined && <AppText variant="detail">{value}</AppText>}
      </View>
      {hint !== undefined && <AppText variant="detail">{hint}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: 10, paddingTop: 14, paddingBottom: 6, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: 12 },
  title: { flex: 1 },
});
