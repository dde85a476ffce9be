import { useState } from 'react';
import { Menu } from 'react-native-paper';
import { Icon } from './Icon';
import { HeaderAction } from './Screen';

interface Props<Key extends string> {
  labels: Record<Key, string>;
  value: Key;
  onChange: (value: Key) => void;
}

export function SortMenu<Key extends string>({ labels, value, onChange }: Props<Key>) {
  const [open, setOpen] = useState(false);
  const anchor = <HeaderAction icon="sort-ascending" label="Sort" onPress={() => setOpen(true)} />;
  // A closed menu still costs a portal and listeners, on every screen that has one.
  if (!open) return anchor;
  return (
    <Menu visible anchor={anchor} anchorPosition="bottom" onDismiss={() => setOpen(false)}>
      {(Object.keys(labels) as Key[]).map((key) => (
        <Menu.Item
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
