import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LazyList } from '../inspect/lists';
import { formatCount } from '../inspect/text';
import { SectionTitle } from './SectionTitle';
import { useIsWide } from '../Theme';

// A screen opens with these, and the rest follow while it slides in.
const FIRST_FRAME = 4;
const FIRST_PAGE = 100;
const LARGEST_PAGE = 1000;
// By default the first rows are drawn two at a time, with a layout after each.
const ALL_AT_ONCE = { initialDrawBatchSize: FIRST_FRAME };
const KEEP_POSITION = { disabled: true };

/** A title among a list's rows. */
export class Section {
  constructor(
    readonly title: string,
    readonly count: number,
  ) {}
}

/** Rows under their title, or nothing where there are none. */
export const section = <T,>(title: string, rows: T[]): (Section | T)[] =>
  rows.length > 0 ? [new Section(title, rows.length), ...rows] : [];

interface Props<T> {
  /** Memoise it. It is read only as far as the user scrolls. */
  rows: Iterable<T | Section>;
  renderRow: (row: T) => ReactElement;
  header?: ReactElement | null;
  empty?: ReactElement | null;
  /** Keeps one column on a wide screen. */
  oneColumn?: boolean;
  /** When this changes, the list goes back to its top. Its rows are reused, which a new key would not allow. */
  startOverOn?: unknown;
}

export function RowList<T>({ rows, renderRow, header, empty, oneColumn, startOverOn }: Props<T>) {
  const columns = useIsWide() && !oneColumn ? 2 : 1;
  const { bottom } = useSafeAreaInsets();
  const list = useRef<FlashListRef<T | Section>>(null);
  const [grown, setGrown] = useState({ on: startOverOn, limit: FIRST_PAGE });
  const limit = grown.on === startOverOn ? grown.limit : FIRST_PAGE;
  useLayoutEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [startOverOn]);
  const [isOpen, setOpen] = useState(false);
  const drawn = isOpen ? limit : FIRST_FRAME;
  const data = useMemo(() => LazyList.of(rows).first(drawn), [rows, drawn]);

  if (data.length === 0) {
    return (
      <ScrollView contentContainerStyle={[styles.empty, { paddingBottom: bottom }]} keyboardShouldPersistTaps="handled">
        {header}
        {empty}
      </ScrollView>
    );
  }
  return (
    <FlashList
      key={columns}
      ref={list}
      data={data}
      numColumns={columns}
      renderItem={({ item }) =>
        item instanceof Section ? <SectionTitle title={item.title} value={formatCount(item.count)} /> : renderRow(item)
      }
      getItemType={(item) => (item instanceof Section ? 'section' : 'row')}
      overrideItemLayout={(layout, item) => {
        layout.span = item instanceof Section ? columns : 1;
      }}
      onEndReached={() =>
        data.length === limit && setGrown({ on: startOverOn, limit: limit + Math.min(limit, LARGEST_PAGE) })
      }
      onEndReachedThreshold={3}
      onLoad={() => setOpen(true)}
      overrideProps={ALL_AT_ONCE}
      drawDistance={250}
      maintainVisibleContentPosition={KEEP_POSITION}
      ListHeaderComponent={header}
      contentContainerStyle={{ padding: 2, paddingBottom: bottom + 16 }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      tabIndex={0}
    />
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, padding: 2 },
});
