import { act, renderHook } from '@testing-library/react-native';
import { useGlidingPoint } from './use-gliding-point';

jest.useFakeTimers();

test('a point that comes during a glide is where the pin ends up', () => {
  const { result, rerender } = renderHook((lat) => useGlidingPoint({ lat, lng: 0 }, 5), { initialProps: 0 });

  rerender(1);
  act(() => jest.advanceTimersByTime(4900));
  rerender(2);
  act(() => jest.advanceTimersByTime(5100));

  expect(result.current).toEqual({ lat: 2, lng: 0 });
});
