import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: 'Europe/London' }],
  getLocales: () => [{ regionCode: 'GB', currencyCode: 'GBP' }],
}));
jest.mock('expo-video', () => ({ VideoView: require('react-native').View, useVideoPlayer: jest.fn() }));
// react-native-modal uses InteractionManager, which React Native 0.86 deprecates. Other warnings still print.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => ({
  __esModule: true,
  default: (key, message) => key !== 'interaction-manager-deprecated' && console.warn(message),
}));
// The mock that FlashList ships does not load, so only its measurements are replaced.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 90 }),
}));

Object.assign(globalThis, globalThis.nodeGlobals);
setUpTests();
configure({ asyncUtilTimeout: 30_000 });

const phoneSize = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: phoneSize, screen: phoneSize });

// Listeners and storage update the app between the steps of a test, as they do on a phone.
// Testing Library still wraps its own events in act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
