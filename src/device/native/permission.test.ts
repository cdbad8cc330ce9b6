import { permissionOf } from './permission';

test.each([
  ['allowed', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  ['allowed only once, earlier', { status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  ['refused for good', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('a permission that was %s', (_case, answer, permission) => {
  expect(permissionOf(answer)).toBe(permission);
});
