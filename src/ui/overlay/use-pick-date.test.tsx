import { renderHook } from '@testing-library/react-native';
import { DeviceContext } from '@/src/device/context';
import { usePickDate } from './use-pick-date';

jest.mock('./sheets', () => ({ useSheet: jest.fn() }));

const day = (number) => new Date(2027, 0, number);

test.each([
  ['before the earliest date', { value: day(1), min: day(5), max: day(9) }, { value: day(5) }],
  ['after the latest date', { value: day(20), min: day(5), max: day(9) }, { value: day(9) }],
  ['between crossed limits', { value: day(7), min: day(9), max: day(5) }, { value: day(5), min: day(5), max: day(5) }],
])('a picker asked to open %s opens on a date that it allows', async (_case, request, opened) => {
  const openDialog = jest.fn();
  const wrapper = ({ children }) => <DeviceContext value={{ datePicker: { openDialog } }}>{children}</DeviceContext>;
  const { result } = renderHook(usePickDate, { wrapper });

  await result.current({ label: 'Date', mode: 'date', ...request });

  expect(openDialog).toHaveBeenCalledWith(expect.objectContaining(opened));
});
