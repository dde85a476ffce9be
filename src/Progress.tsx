import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { AppText } from './AppText';

/** A null fraction is work of unknown length. */
export function Progress({ label, fraction }: { label: string; fraction: number | null }) {
  return (
    <View style={styles.progress}>
      <AppText variant="detail">{label}</AppText>
      <View style={styles.bar}>
        <ProgressBar aria-label={label} indeterminate={fraction === null} animatedValue={fraction ?? undefined} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 6, paddingHorizontal: 12, paddingVertical: 8 },
  // Paper's bar takes its parent's whole height in a browser.
  bar: { height: 4 },
});
