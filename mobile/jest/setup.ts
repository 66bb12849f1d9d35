import { configure } from '@testing-library/react-native';

// The first render of a suite includes transforming lazily loaded modules.
configure({ asyncUtilTimeout: 20_000 });

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

// FlashList's own jestSetup leaves `FlashList` undefined; only its measurements need a mock.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 58 }),
  };
});

// Loading a font would update every icon's state after the test's `act` scope has ended.
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: () => [true, null],
}));

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
}));

jest.mock('expo-notifications', () => require('./mocks/expoNotifications').expoNotifications);
jest.mock('expo-location', () => require('./mocks/expoLocation').expoLocation);
jest.mock('expo-task-manager', () => require('./mocks/expoTaskManager').expoTaskManager);
jest.mock('expo-background-task', () => require('./mocks/expoTaskManager').expoBackgroundTask);

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'MapCircle',
  Marker: 'MapMarker',
}));

jest.mock('expo-widgets', () => require('./mocks/expoWidgets').expoWidgets);
jest.mock('react-native-android-widget', () =>
  require('./mocks/androidWidget').loadAndroidWidget(),
);
jest.mock('expo-linking', () => require('./mocks/externalEntries').expoLinking);
jest.mock('expo-sharing', () => require('./mocks/externalEntries').expoSharing);
jest.mock('expo-quick-actions', () => require('./mocks/externalEntries').expoQuickActions);
