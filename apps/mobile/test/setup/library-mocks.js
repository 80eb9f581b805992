// expo-router's testing library replaces Reanimated with this mock. It lacks useReducedMotion,
// and returns a new shared value on every render, which would rerun each effect that depends on one.
jest.mock("react-native-reanimated/mock", () => {
  const { useState } = require("react");
  const { useSharedValue: createSharedValue, ...mock } = jest.requireActual("react-native-reanimated/mock");
  return {
    ...mock,
    useReducedMotion: () => false,
    useSharedValue: (initialValue) => useState(() => createSharedValue(initialValue))[0],
  };
});

// Jest has no layout, and FlashList renders no items into a list of size zero.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));

// Under jest, expo-router gives the safe area a frame of size zero, which no native event corrects.
jest.mock("react-native-safe-area-context", () => {
  const frame = { x: 0, y: 0, width: 390, height: 844 };
  return { ...jest.requireActual("react-native-safe-area-context"), useSafeAreaFrame: () => frame };
});
