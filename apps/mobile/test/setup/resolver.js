const resolveReactNative = require("@react-native/jest-preset/jest/resolver");
const resolveWorklets = require("react-native-worklets/jest/resolver");

module.exports = function resolveModule(request, options) {
  // msw maps the "react-native" export condition of msw/node to null.
  const conditions = /^(msw|@mswjs)/.test(request) ? ["node", "require", "default"] : options.conditions;
  return resolveWorklets(request, {
    ...options,
    conditions,
    defaultResolver: (innerRequest, innerOptions) =>
      resolveReactNative(innerRequest, { ...innerOptions, defaultResolver: options.defaultResolver }),
  });
};
