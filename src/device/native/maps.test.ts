function nativeMaps(system, hasAndroidMapsKey) {
  jest.resetModules();
  jest.doMock('react-native-maps', () => ({}));
  jest.doMock('expo-constants', () => ({ expoConfig: { extra: { hasAndroidMapsKey } } }));
  jest.replaceProperty(jest.requireActual('react-native').Platform, 'OS', system);
  return jest.requireActual('./maps').maps;
}

test.each([
  ['android', false, false],
  ['android', true, true],
  ['ios', false, true],
])('on %s, a build whose Google key is %s has a map: %s', (system, hasKey, hasMap) => {
  expect(nativeMaps(system, hasKey).Surface !== null).toBe(hasMap);
});
