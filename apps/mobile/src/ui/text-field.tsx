import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useEffect, useState, type ReactNode } from "react";
import { useController, type FieldValues, type UseControllerProps } from "react-hook-form";
import { AccessibilityInfo, Platform, StyleSheet, TextInput, View } from "react-native";
import { usePlatform } from "../platform/context";
import { RemoteTextInput, type InputProps } from "./focus/remote-text-input";
import { Icon } from "./icon";
import { Text } from "./text";
import { useTheme } from "./theme";
import { MAXIMUM_FONT_SCALE, radii, spacing } from "./tokens";
import { fontFamilies } from "./typography";

/** Themed text entry without a frame, for a field that draws its own. */
export function Input({ style, ...props }: InputProps): ReactNode {
  const { colors, isDark } = useTheme();
  const Field = usePlatform().remote ? RemoteTextInput : TextInput;
  return (
    <Field
      placeholderTextColor={colors.textTertiary}
      maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
      selectionColor={colors.accent}
      keyboardAppearance={isDark ? "dark" : "light"}
      {...props}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

/** A control under its visible label. The control gives the label to screen readers itself. */
export function LabeledField({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.field}>
      <Text variant="label" color="textSecondary" aria-hidden>
        {label}
      </Text>
      {children}
    </View>
  );
}

interface TextFieldProps extends InputProps {
  label: string;
  error?: string;
  /** Draws the danger border when the message is shown elsewhere. */
  isInvalid?: boolean;
  /** A button or a counter at the end of the field. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  error,
  isInvalid,
  trailing,
  onFocus,
  onBlur,
  style,
  ...props
}: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.inputBorder;
  const borderColor = error || isInvalid ? colors.danger : validBorderColor;
  return (
    <LabeledField label={label}>
      <View style={[styles.frame, { borderColor, backgroundColor: colors.surface }]}>
        <Input
          {...props}
          aria-label={label}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.framedInput, props.multiline && styles.multiline, style]}
        />
        {trailing}
      </View>
      <FieldError message={error} />
    </LabeledField>
  );
}

/** A `TextField` for the field `name` of a react-hook-form form. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  ...props
}: UseControllerProps<Values> & TextFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ""}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

/** Draws nothing without `message`. */
export function FieldError({ message }: { message: string | null | undefined }): ReactNode {
  useEffect(() => {
    // Only Android implements `aria-live`.
    if (message && Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  if (!message) return null;
  return (
    <View accessible role="alert" aria-live="polite" style={styles.error}>
      <Icon icon={CircleAlert} size={16} color="danger" />
      <Text variant="label" color="danger" style={styles.errorText}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  frame: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: spacing.xs,
    borderWidth: 1.25,
    borderRadius: radii.input,
  },
  input: {
    flex: 1,
    minWidth: 0,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  framedInput: { minHeight: 50, paddingLeft: spacing.lg, paddingRight: spacing.md },
  multiline: { minHeight: 84, paddingVertical: 14, textAlignVertical: "top" },
  error: { flexDirection: "row", alignItems: "center", gap: 6 },
  errorText: { flex: 1 },
});
