import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();
configure({ asyncUtilTimeout: 15_000 });

// SQLite commits, list layout and timers update React on their own schedule. The tests wait for
// what the user sees, so updates need not be wrapped in `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// The test renderer has no native view tags, and these libraries warn of a scroll view without one.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));
jest.mock('react-native-reanimated/lib/module/platformFunctions/findNodeHandle', () => ({
  findNodeHandle: () => 1,
}));

// Jest has no layout engine, so FlashList is given a viewport and a row size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 56 }),
}));

// Jest runs `import()` only with Node's experimental VM modules.
jest.mock('../src/navigation/importDeferredComponents.js', () => ({
  importDeferredComponents: async () => require('../src/navigation/deferredComponents.js'),
}));
