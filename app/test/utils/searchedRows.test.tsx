import {renderHook, waitFor} from '@testing-library/react-native';
import {useSearchedRows} from '../../src/components/useSearchedRows';

const listOf = (letters: string) =>
  renderHook(
    ({found, query}) =>
      useSearchedRows({items: [...found], query, keyOf: String, inSight: 2}),
    {initialProps: {found: letters, query: ''}},
  );

test('a keystroke draws the best matches at once, no row twice, and then the rest', async () => {
  const {result, rerender} = listOf('abcdef');
  const keys = () => result.current.rows.map(result.current.rowKeyOf);
  const before = keys();

  rerender({found: 'ebf', query: 'x'});
  expect(result.current.rows.join('')).toBe('ebcdaf');
  expect(keys()).toEqual(before);

  await waitFor(() => expect(result.current.rows.join('')).toBe('ebf'));
  expect(keys()).toEqual(before.slice(0, 3));
});

test('a row stays with its item when another device adds one above it', () => {
  const {result, rerender} = listOf('bc');
  const before = result.current.rowKeyOf('b');

  rerender({found: 'abc', query: ''});
  expect(result.current.rows.join('')).toBe('abc');
  expect(result.current.rowKeyOf('b')).toBe(before);
  expect(result.current.rowKeyOf('a')).not.toBe(before);
});
