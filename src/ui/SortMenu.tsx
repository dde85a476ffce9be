import { useState } from 'react';
import { Menu, type MenuItemProps } from 'react-native-paper';
import { Icon } from './Icon';
import { HeaderAction } from './Screen';
import { useTap } from './Taps';

interface Props<Key extends string> {
  labels: Record<Key, string>;
  value: Key;
  onChange: (value: Key) => void;
}

function Choice({ onPress, ...item }: MenuItemProps & { onPress: () => void }) {
  return <Menu.Item {...item} onPress={useTap(onPress)} />;
}

export function SortMenu<Key extends string>({ labels, value, onChange }: Props<Key>) {
  const [open, setOpen] = useState(false);
  const close = useTap(() => setOpen(false));
  const anchor = <HeaderAction icon="sort-ascending" label="Sort" onPress={() => setOpen(true)} />;
  // A closed menu still costs a portal and listeners, on every screen that has one.
  if (!open) return anchor;
  return (
    <Menu visible anchor={anchor} anchorPosition="bottom" onDismiss={close}>
      {(Object.keys(labels) as Key[]).map((key) => (
        <Choice
          key={key}
          title={labels[key]}
          accessibilityState={{ selected: key === value }}
          trailingIcon={key === value ? () => <Icon name="check" /> : undefined}
          onPress={() => {
            setOpen(false);
            onChange(key);
          }}
        />
      ))}
    </Menu>
  );
}
