import { Stack as NativeStack, type NativeStackNavigationOptions } from "expo-router";
import { Stack as JsStack, type StackNavigationOptions } from "expo-router/js-stack";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { usePlatform } from "../platform/context";
import { useFocusManager } from "../ui/focus/focus-manager";

const TELEVISION_OPTIONS = {
  headerShown: false,
  animation: "fade",
  // The default on tvOS would let a swipe on the remote close the route.
  gestureEnabled: false,
  cardOverlayEnabled: false,
  cardStyle: { flex: 1 },
} satisfies StackNavigationOptions;

interface RouteStackProps {
  /** By route name. A route is available while its value is true, and the first available one opens. */
  guards?: Record<string, boolean>;
  /** A television applies only the presentation `transparentModal`. */
  getOptions?: (routeName: string) => NativeStackNavigationOptions;
  renderLayout?: (routeName: string, children: ReactElement) => ReactElement;
}

function renderGuards(
  Stack: typeof NativeStack | typeof JsStack,
  guards: Record<string, boolean>,
): ReactNode {
  return Object.entries(guards).map(([name, guard]) => (
    <Stack.Protected key={name} guard={guard}>
      <Stack.Screen name={name} />
    </Stack.Protected>
  ));
}

/** A closing route covers the one below it until it unmounts. */
function TelevisionRoute({ children }: { children: ReactNode }): ReactNode {
  const focusManager = useFocusManager();
  useEffect(() => () => focusManager.scheduleAssignment(), [focusManager]);
  return children;
}

/**
 * On tvOS, the native stack's navigation controller pops a route on Menu before JavaScript gets the key.
 * tvOS also refuses focus to a transparent or covered view, so focus is assigned again after each transition.
 */
function TelevisionStack({ guards, getOptions, renderLayout }: Required<RouteStackProps>): ReactNode {
  const focusManager = useFocusManager();
  return (
    <JsStack
      screenOptions={({ route }) => ({
        ...TELEVISION_OPTIONS,
        presentation:
          getOptions(route.name).presentation === "transparentModal" ? "transparentModal" : "card",
      })}
      screenLayout={({ route, children }) => (
        <TelevisionRoute>{renderLayout(route.name, children)}</TelevisionRoute>
      )}
      screenListeners={{ transitionEnd: () => focusManager.scheduleAssignment() }}
    >
      {renderGuards(JsStack, guards)}
    </JsStack>
  );
}

/** A stack without headers: the native one, or on a television the JavaScript one. */
export function RouteStack({
  guards = {},
  getOptions = () => ({}),
  renderLayout = (_routeName, children) => children,
}: RouteStackProps): ReactNode {
  if (usePlatform().isTelevision) {
    return <TelevisionStack guards={guards} getOptions={getOptions} renderLayout={renderLayout} />;
  }
  return (
    <NativeStack
      screenOptions={({ route }) => ({ headerShown: false, ...getOptions(route.name) })}
      screenLayout={({ route, children }) => renderLayout(route.name, children)}
    >
      {renderGuards(NativeStack, guards)}
    </NativeStack>
  );
}
