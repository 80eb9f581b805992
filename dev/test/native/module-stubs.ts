import { randomUUID } from "node:crypto";
import type { Device } from "./linked-modules";

const SCREEN = { width: 390, height: 844, scale: 3, fontScale: 1 };
const TELEVISION_SCREEN = { width: 1920, height: 1080, scale: 1, fontScale: 1 };

/** An object with `members`. Any other member is an inert function, or a class if its name is capitalized. */
export function createStub(members = {}) {
  return new Proxy(members, {
    // Like a JSI host object, which is how react-native-worklets recognizes one.
    has: () => true,
    get(target, name) {
      if (name in target || typeof name === "symbol" || name === "then") return target[name];
      return (target[name] = /^[A-Z]/.test(name) ? class extends StubObject {} : () => createResult(name));
    },
  });
}

function createResult(functionName: string) {
  if (functionName === "getConstants") return {};
  if (functionName === "addListener") return { remove() {} };
  if (functionName.startsWith("create")) return createStub();
  return functionName.endsWith("Async") ? Promise.resolve() : undefined;
}

/** The base of every native class, such as an audio player or a file. */
function StubObject() {}
StubObject.prototype = Object.create(createStub());

export function getWindowMetrics({ isTelevision }: Device) {
  return {
    frame: { x: 0, y: 0, ...(isTelevision ? TELEVISION_SCREEN : SCREEN) },
    insets: { top: 0, right: 0, bottom: 0, left: 0 },
  };
}

/** What a fresh install reads from native modules before its first screen, by module name. */
export function createModuleMembers({ isTelevision }: Device, errors: string[]) {
  const screen = isTelevision ? TELEVISION_SCREEN : SCREEN;
  const withConstants = (constants: object) => ({ getConstants: () => constants });
  const reportException = ({ message, stack }) =>
    errors.push(
      [message, ...stack.map(({ methodName, lineNumber }) => `  in ${methodName}, line ${lineNumber}`)].join(
        "\n",
      ),
    );
  return {
    PlatformConstants: withConstants({
      interfaceIdiom: isTelevision ? "tv" : "phone",
      uiMode: isTelevision ? "tv" : "normal",
      osVersion: "27.0",
      Version: 36,
      Model: "Stub",
      reactNativeVersion: { major: 0, minor: 86, patch: 0 },
    }),
    DeviceInfo: withConstants({ Dimensions: { window: screen, screen } }),
    SourceCode: withConstants({ scriptURL: "file:///main.jsbundle" }),
    AppState: withConstants({ initialAppState: "active" }),
    SettingsManager: withConstants({ settings: {} }),
    ExceptionsManager: { reportException },
    NativeMicrotasksCxx: { queueMicrotask },
    ExponentConstants: { manifest: { scheme: "mantel" }, executionEnvironment: "bare" },
    ExpoCrypto: { randomUUID },
    ExpoFontLoader: { getLoadedFonts: () => [] },
    ExpoNetwork: { getNetworkStateAsync: async () => ({ type: "WIFI", isConnected: true }) },
    ExpoSecureStore: { getValueWithKeySync: () => null },
    ExpoSQLite: {
      defaultDatabaseDirectory: "/databases",
      NativeStatement: class extends StubObject {
        runSync = () => ({ lastInsertRowId: 0, changes: 0, firstRowValues: [] });
        getColumnNamesSync = () => [];
        getAllSync = () => [];
      },
    },
    FileSystem: { cacheDirectory: "file:///cache/", documentDirectory: "file:///documents/" },
  };
}
