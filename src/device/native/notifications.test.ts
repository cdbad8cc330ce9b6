import { AndroidImportance, getNotificationChannelAsync, requestPermissionsAsync } from 'expo-notifications';
import { Platform } from 'react-native';
import { notifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: async () => ({ status: 'granted', granted: true }),
  requestPermissionsAsync: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

test("notifications count as denied when Android's channel for them is switched off", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  getNotificationChannelAsync.mockResolvedValue({ importance: AndroidImportance.NONE });

  expect(await notifications.permission()).toBe('denied');
});

test('iOS is not asked for a count on the icon', async () => {
  await notifications.askPermission();

  expect(requestPermissionsAsync.mock.lastCall[0].ios.allowBadge).toBe(false);
});
