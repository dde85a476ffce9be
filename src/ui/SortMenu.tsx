import { useEffect, useState } from 'react';
import { Menu, type MenuItemProps } from 'react-native-paper';
import { takeBackKey } from '../device/backKey';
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
  // Paper's menu closes on Back too, but then lets the screen go back as well.
  useEffect(() => (open ? takeBackKey(() => setOpen(false)) : undefined), [open]);
  const anchor = <HeaderAction icon="sort-ascending" label="Sort" onPress={() => setOpen(true)} />;
  // A closed menu still costs a portal and listeners, on every screen that has one.
  if (!open) return anchor;
  return (
    // The app is edge to edge, so the anchor's place already counts the status bar.
    <Menu statusBarHeight={0} visible anchor={anchor} anchorPosition="bottom" onDismiss={close}>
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
