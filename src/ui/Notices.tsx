import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { create } from 'zustand';
import { device } from '../device';
import { visibleText } from '../inspect/text';

interface Notice {
  number: number;
  text: string;
  action?: { label: string; onPress: () => void };
}

const useNotice = create<{ notice: Notice | null }>(() => ({ notice: null }));
let shown = 0;

export function showNotice(text: string, action?: Notice['action']): void {
  useNotice.setState({ notice: { number: ++shown, text, action } });
}

/** Copies a value as it is shown, so that a hidden character cannot travel with it. */
export const copyValue = (what: string, value: string) => copyLines(what, [visibleText(value)]);

export async function copyLines(what: string, lines: string[]): Promise<void> {
  const copied = await device.copyText(lines.join('\n'));
  showNotice(copied ? `${what} copied` : `${what} was not copied: the clipboard could not take it all`);
}

export function NoticeBar() {
  const { notice } = useNotice();
  if (!notice) return null;
  return (
    <Snackbar
      key={notice.number}
      visible
      duration={notice.action ? Snackbar.DURATION_LONG : Snackbar.DURATION_SHORT}
      action={notice.action && { ...notice.action, contentStyle: styles.action }}
      onDismiss={() => useNotice.setState({ notice: null })}
      wrapperStyle={styles.aboveBottomBar}
    >
      {visibleText(notice.text)}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  aboveBottomBar: { bottom: 64 },
  action: { minHeight: 48 },
});
