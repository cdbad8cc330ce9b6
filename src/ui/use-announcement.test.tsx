import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { IsLockedContext } from './is-locked';
import { useAnnouncement } from './use-announcement';

function spokenWhile({ isLocked }) {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  const wrapper = ({ children }) => <IsLockedContext value={isLocked}>{children}</IsLockedContext>;
  renderHook(() => useAnnouncement('Oxygen is low'), { wrapper });
  return announce.mock.calls.flat();
}

test('a screen reader is given an alert', () => {
  expect(spokenWhile({ isLocked: false })).toEqual(['Oxygen is low']);
});

test('a screen reader is given nothing from under the lock', () => {
  expect(spokenWhile({ isLocked: true })).toEqual([]);
});
