import { localMoment, localTime } from '@halewise/core/time/calendar';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { datePicker } from './date-picker';

function wheelAt(time, onChange = jest.fn()) {
  render(<datePicker.Inline label="Time" mode="time" value={localMoment('2027-01-08', time)} onChange={onChange} />);
  return screen.getByLabelText('Time');
}

test("a time is shown without the phone's zone, whose past Hermes does not know", () => {
  const { timeZoneName, date } = wheelAt('08:00').props;

  expect([timeZoneName, new Date(date).getUTCHours()]).toEqual(['UTC', 8]);
});

test('the time on the wheel is the time that is picked', () => {
  const onChange = jest.fn();

  fireEvent(wheelAt('08:00', onChange), 'change', { nativeEvent: { timestamp: Date.parse('2001-01-15T21:30Z') } });

  expect(localTime(onChange.mock.lastCall[0])).toBe('21:30');
});
