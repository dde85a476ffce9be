import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from 'react-native-paper';
import { TARGET } from '../Theme';

/** Paper's button, grown to a full touch target. */
export function ActionButton(props: ButtonProps) {
  return <Button {...props} style={[styles.button, props.style]} contentStyle={styles.content} />;
}

const styles = StyleSheet.create({
  button: { borderRadius: TARGET / 2 },
  content: { minHeight: TARGET },
});
