import { useImperativeHandle, useRef, type ReactNode, type Ref } from "react";
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { Pressable } from "../pressable";
import { useFocusTarget } from "./use-focus-target";

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A focused field confirms its focus, so that content that loads while the viewer types doesn't take it. */
function FocusableTextInput({ ref, onFocus, ...props }: InputProps): ReactNode {
  const input = useRef<TextInput>(null);
  const target = useFocusTarget("normal", () => input.current?.focus());
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => input.current, []);
  return (
    <TextInput
      {...props}
      ref={input}
      onFocus={(event) => {
        target.recordFocus();
        target.confirmFocus();
        onFocus?.(event);
      }}
    />
  );
}

/**
 * On tvOS, `focus()` opens the full-screen keyboard, a field reports only that keyboard's focus, and `multiline`
 * is unsupported. A button over the field therefore holds the remote's focus, and Select opens the keyboard.
 */
function AppleTvTextInput({ ref, autoFocus, onFocus, onBlur, ...props }: InputProps): ReactNode {
  const input = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => input.current, []);
  return (
    <View style={styles.field}>
      <TextInput {...props} ref={input} multiline={false} aria-hidden />
      <Pressable
        role="button"
        label={props["aria-label"] ?? ""}
        aria-valuetext={props.secureTextEntry ? undefined : props.value}
        hasTVPreferredFocus={autoFocus}
        focusEffect="none"
        onFocus={onFocus}
        onBlur={onBlur}
        onPress={() => input.current?.focus()}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

/** A `TextInput` that takes part in a television's focus. */
export const RemoteTextInput = Platform.OS === "ios" ? AppleTvTextInput : FocusableTextInput;

const styles = StyleSheet.create({ field: { flex: 1, flexDirection: "row" } });
