// React captures a stack for every element in development, and Jest raises the limit to 100.
Error.stackTraceLimit = 10;

require('react-native-reanimated').setUpTests();

// MMKV mocks itself under Jest, but imports Nitro first.
jest.doMock('react-native-nitro-modules', () => ({}));
jest.doMock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.doMock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.doMock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

// The preset's randomUUID returns undefined.
jest.doMock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

// The compiled build reads the DevMenu native module at import.
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/src'));

// Without measured sizes, FlashList renders every row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

for (const name of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${name}`, () => ({
    open: jest.fn(async () => ({ action: 'dismissedAction' })),
    dismiss: jest.fn(),
  }));
}

// Testing Library's own cleanup would unmount the app before renderApp's accessibility check.
require('@testing-library/react-native/dont-cleanup-after-each');
const { cleanupAsync, configure } = require('@testing-library/react-native');

configure({ asyncUtilTimeout: 10_000 });
global.IS_REACT_ACT_ENVIRONMENT = true;
beforeEach(() => cleanupAsync());
afterAll(() => cleanupAsync());
