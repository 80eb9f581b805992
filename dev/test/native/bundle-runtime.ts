import { readFileSync } from "node:fs";
import vm from "node:vm";
import { findNativeBundle } from "../../src/native-bundles";
import { listExpoModules, listTurboModules, type Device } from "./linked-modules";
import { createModuleMembers, createStub, getWindowMetrics } from "./module-stubs";

/** Node has these and Hermes doesn't, so a dependency that needs one at start would otherwise pass. */
const DELETE_MISSING_BUILT_INS = `
  delete Array.prototype.toSorted; delete Array.fromAsync; delete Object.groupBy; delete Map.groupBy;
  for (const name of ["Iterator", "FinalizationRegistry", "SharedArrayBuffer", "Atomics", "WebAssembly"]) delete globalThis[name];
  globalThis.Intl = { Collator: Intl.Collator, DateTimeFormat: Intl.DateTimeFormat, NumberFormat: Intl.NumberFormat };
`;

/** Fabric's C++ side, as a tree of stubs. `onCommit` receives the root's children. */
function createUiManager(windowMetrics: object, onCommit: (nodes: object[]) => void) {
  const cloneNode = (node, children, props) =>
    createStub({ children: [...children], props: { ...node.props, ...props } });
  let dispatchEvent;
  return createStub({
    registerEventHandler: (handler) => (dispatchEvent = handler),
    createNode(_tag, viewName, _rootTag, props, instanceHandle) {
      // The provider renders its children only after this event.
      if (viewName === "RNCSafeAreaProvider")
        setTimeout(() => dispatchEvent(instanceHandle, "topInsetsChange", windowMetrics));
      return createStub({ props: { ...props }, children: [] });
    },
    cloneNodeWithNewChildren: (node) => cloneNode(node, [], {}),
    cloneNodeWithNewProps: (node, props) => cloneNode(node, node.children, props),
    cloneNodeWithNewChildrenAndProps: (node, props) => cloneNode(node, [], props),
    appendChild: (parent, child) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (childSet, child) => childSet.push(child),
    completeRoot: (_rootTag, childSet) => onCommit(childSet),
  });
}

/** The bundle's timers, which `clearAll` ends. */
function createTimers() {
  const timerIds: number[] = [];
  const trackTimer = (timer) => {
    timerIds.push(Number(timer));
    return Number(timer);
  };
  return {
    globals: {
      setTimeout: (...parameters) => trackTimer(setTimeout(...parameters)),
      setInterval: (...parameters) => trackTimer(setInterval(...parameters)),
      requestAnimationFrame: (callback) => trackTimer(setTimeout(() => callback(performance.now()), 16)),
      clearTimeout,
      clearInterval,
      cancelAnimationFrame: clearTimeout,
    },
    clearAll: () => timerIds.forEach((timerId) => clearTimeout(timerId)),
  };
}

function listTexts(nodes): string[] {
  return nodes.flatMap(({ props, children }) => [props.text ?? [], listTexts(children)].flat());
}

/** Runs the release bundle as React Native does, with a stub for each native module that `device` links. */
export function startBundle(device: Device) {
  const errors: string[] = [];
  const moduleMembers = createModuleMembers(device, errors);
  const createModules = (names: Set<string>) =>
    Object.fromEntries([...names].map((name) => [name, createStub(moduleMembers[name])]));
  const timers = createTimers();
  let rootNodes = [];

  const context = vm.createContext({
    ...timers.globals,
    atob,
    btoa,
    TextEncoder,
    nativePerformanceNow: () => performance.now(),
    nativeLoggingHook: () => {},
    HermesInternal: { hasPromise: () => true },
    RN$Bridgeless: true,
    RN$registerCallableModule: () => {},
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => undefined,
    __workletsModuleProxy: createStub(),
    __reanimatedModuleProxy: createStub(),
    __nativeComponentRegistry__hasComponent: () => true,
    nativeModuleProxy: createModules(listTurboModules(device)),
    nativeFabricUIManager: createUiManager(getWindowMetrics(device), (nodes) => (rootNodes = nodes)),
    expo: createStub({
      modules: createModules(listExpoModules(device)),
      getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
      __expo_app_identifier__: undefined,
    }),
  });
  vm.runInContext(DELETE_MISSING_BUILT_INS, context);
  const filename = findNativeBundle(device.platform);
  vm.runInContext(readFileSync(filename, "utf8"), context, { filename, displayErrors: false });
  if (errors.length > 0) throw new Error(`The bundle failed to load: ${errors[0]}`);
  context.RN$AppRegistry.runApplication("main", { rootTag: 1, initialProps: {}, fabric: true });

  return { errors, getTexts: () => listTexts(rootNodes), stop: timers.clearAll };
}
