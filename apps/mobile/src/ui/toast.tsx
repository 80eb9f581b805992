import { useIsFocused } from "expo-router";
import { atom, useAtomValue, useSetAtom } from "jotai";
import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { Button } from "./button";
import { useBottomInset } from "./layout";
import { themes } from "./palettes";
import { Text } from "./text";
import { ThemeProvider } from "./theme";
import { durationsMs, radii, spacing } from "./tokens";

const TOAST_DURATION_MS = 6000;

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

const toastAtom = atom<(Toast & { expiresAtMs: number }) | null>(null);

export const showToastAtom = atom(null, (_get, set, toast: Toast) => {
  set(toastAtom, { ...toast, expiresAtMs: Date.now() + TOAST_DURATION_MS });
  AccessibilityInfo.announceForAccessibility(toast.message);
});

export const dismissToastAtom = atom(null, (_get, set) => set(toastAtom, null));

/** Returns the function that shows a toast, which replaces the previous one. */
export function useToast(): (toast: Toast) => void {
  return useSetAtom(showToastAtom);
}

/** Draws the toast over the focused route. Each route has one, because a native modal covers the root view. */
export function ToastHost(): ReactNode {
  const toast = useAtomValue(toastAtom);
  const setToast = useSetAtom(toastAtom);
  const bottom = useBottomInset() + spacing.md;
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), toast.expiresAtMs - Date.now());
    return () => clearTimeout(timer);
  }, [toast, setToast]);
  if (!toast || !isFocused) return null;
  const { message, action } = toast;
  return (
    <ThemeProvider name="dark">
      <View style={[styles.host, { bottom }]}>
        <Animated.View role="status" entering={FadeIn.duration(durationsMs.imageFade)} style={styles.toast}>
          <Text variant="bodyMedium" style={styles.message}>
            {message}
          </Text>
          {action && (
            <Button
              variant="text"
              label={action.label}
              onPress={() => {
                setToast(null);
                action.onPress();
              }}
            />
          )}
        </Animated.View>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  host: {
    position: "absolute",
    left: spacing.md,
    right: spacing.md,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    width: "100%",
    maxWidth: 480,
    minHeight: 52,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: themes.dark.colors.hairline,
    backgroundColor: themes.dark.colors.surfaceRaised,
    boxShadow: "0 8px 24px rgba(0,0,0,0.35)",
  },
  message: { flex: 1, paddingVertical: spacing.md },
});
