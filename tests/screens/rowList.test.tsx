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
