import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// FlashList renders no rows until it has measured its layout.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureList = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureList,
    measureFirstChildLayout: measureList,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
  };
});

// Where Buffer exists, @exodus/bytes takes Expo's UTF-8-only TextDecoder for Node's and fails to
// load. Hermes has no Buffer, so loading the library without it selects the code that a phone runs.
const nodeBuffer = globalThis.Buffer;
globalThis.Buffer = undefined;
jest.requireActual('@exodus/bytes/encoding.js');
globalThis.Buffer = nodeBuffer;

setUpTests();
configure({ asyncUtilTimeout: 10_000 });
