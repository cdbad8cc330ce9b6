import { renderHook } from '@testing-library/react-native';
import { useFresh } from './use-fresh';

const cached = { currentData: 'old address', fulfilledTimeStamp: 1 };

test('an answer cached before the form opened is held back', () => {
  const { result } = renderHook(useFresh, { initialProps: cached });

  expect(result.current.currentData).toBeUndefined();
});

test('the answer fetched afterwards is let through', () => {
  const { result, rerender } = renderHook(useFresh, { initialProps: cached });

  rerender({ currentData: 'new address', fulfilledTimeStamp: 2 });

  expect(result.current.currentData).toBe('new address');
});
