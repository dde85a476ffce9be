import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { ActionButton } from './ActionButton';
import { useTap } from './Taps';

interface Props {
  title: string;
  children: ReactNode;
  /** The first is also what going back, or pressing outside, does. */
  actions: { label: string; onPress: () => void }[];
}

export function AppDialog({ title, children, actions }: Props) {
  const dismiss = useTap(actions[0].onPress);
  return (
    <Portal>
      <Dialog visible onDismiss={dismiss} style={styles.dialog}>
        <Dialog.Title>{title}</Dialog.Title>
        <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
        <Dialog.Actions style={styles.actions}>
          {actions.map(({ label, onPress }) => (
            <ActionButton key={label} onPress={onPress}>
              {label}
            </ActionButton>
          ))}
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', width: '88%', maxWidth: 480, maxHeight: '90%' },
  content: { gap: 8, paddingHorizontal: 24, paddingBottom: 12 },
  actions: { flexWrap: 'wrap', paddingBottom: 16 },
});
