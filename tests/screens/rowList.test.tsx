import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { RowList } from '../../src/ui/RowList';

test('a list reads as far as the row that it is sent to, at first and later, and no further', async () => {
  jest.useFakeTimers();
  let read = 0;
  const rows = (function* () {
    for (;;) yield read++;
  })();
  const listAt = (row: number) => (
    <RowList rows={rows} scrollToRow={row} renderRow={(value, index) => <Text>{`${value} at ${index}`}</Text>} />
  );
  render(listAt(3000));
  await act(() => jest.advanceTimersByTimeAsync(500));
  expect(screen.getByText('3000 at 3000')).toBeOnTheScreen();
  screen.rerender(listAt(9000));
  await act(() => jest.advanceTimersByTimeAsync(500));
  expect(screen.getByText('9000 at 9000')).toBeOnTheScreen();
  expect(read).toBeLessThan(11_000);
});

test('a list whose rows become too few for where it was sent shows them from the top', async () => {
  jest.useFakeTimers();
  const listOf = (length: number) => (
    <RowList
      rows={Array.from({ length }, (_, i) => i)}
      scrollToRow={500}
      renderRow={(i) => <Text>{`row ${i}`}</Text>}
    />
  );
  render(listOf(600));
  await act(() => jest.advanceTimersByTimeAsync(500));
  screen.rerender(listOf(3));
  await act(() => jest.advanceTimersByTimeAsync(500));
  expect(screen.getAllByText(/^row/)).toHaveLength(3);
});
