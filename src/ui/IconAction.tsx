import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

/** A button that is only an icon, outside the header. */
export function IconAction({ icon, label, ...press }: Props) {
  return (
    <Touchable aria-label={label} {...press} style={styles.centre}>
      <Icon name={icon} size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
});
