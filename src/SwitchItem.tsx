import { StyleSheet, View } from 'react-native';
import { List, Switch, type ListItemProps } from 'react-native-paper';

interface Props extends Pick<ListItemProps, 'title' | 'description' | 'left' | 'style'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole item is the switch, since Paper's own is smaller than a thumb. */
export function SwitchItem({ value, onChange, ...item }: Props) {
  return (
    <List.Item
      {...item}
      role="switch"
      aria-checked={value}
      titleNumberOfLines={0}
      descriptionNumberOfLines={0}
      onPress={() => onChange(!value)}
      right={() => (
        <View aria-hidden style={styles.state}>
          <Switch value={value} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  state: { alignSelf: 'center', paddingLeft: 12, pointerEvents: 'none' },
});
