require('react-native-gesture-handler/jestSetup');
require('expo-router/testing-library');

// The router's test library swaps Reanimated for a mock too thin for the sheet and the grid.
jest.dontMock('react-native-reanimated');
require('react-native-reanimated').setUpTests();

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
