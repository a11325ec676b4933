// Stand-ins for the native modules that every screen needs. A test mocks any others that it uses.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@notifee/react-native', () => {
  const mock = require('@notifee/react-native/jest-mock');
  // Left alone, it claims that a notification opened the app.
  mock.default.getInitialNotification.mockResolvedValue(null);
  return mock;
});
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

require('./mediaMocks');

// Tests press one button after another faster than any finger.
jest.mock('@ui/secondTap', () => ({ isSecondTap: () => false }));

// The preset's window is as wide as a tablet.
require('react-native').Dimensions.set({
  window: { width: 390, height: 844, scale: 3, fontScale: 1 },
});

Object.assign(performance, { mark() {}, clearMarks() {} });
