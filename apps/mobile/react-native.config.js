// These have no tvOS implementation, yet codegen would register their classes. Only the phone's adapters import them.
const PHONE_ONLY_PACKAGES = ["react-native-webview", "react-native-zip-archive"];

const excludedPackages = process.env.EXPO_TV === "1" ? PHONE_ONLY_PACKAGES : [];

module.exports = {
  dependencies: Object.fromEntries(
    excludedPackages.map((name) => [name, { platforms: { ios: null, android: null } }]),
  ),
};
