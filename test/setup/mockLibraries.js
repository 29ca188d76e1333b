jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

// FlashList's set-up gives lists a size. In 2.0.2 it also replaces the component with an export
// that no longer exists, so that half is undone.
require('@shopify/flash-list/jestSetup');
jest.dontMock('@shopify/flash-list');

// Otherwise each icon loads the font asynchronously and updates its state outside `act`.
require('@react-native-vector-icons/common').setDynamicLoadingEnabled(false);
