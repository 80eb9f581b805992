import CircleX from "lucide-react-native/icons/circle-x";
import Search from "lucide-react-native/icons/search";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { usePlatform } from "../platform/context";
import { Button, IconButton } from "./button";
import { useDebouncedValue } from "./debounced-value";
import { Icon } from "./icon";
import { useLayout } from "./layout";
import { FocusRing } from "./pressable";
import { Input } from "./text-field";
import { useTheme } from "./theme";
import { radii, spacing } from "./tokens";

const DEBOUNCE_MS = 150;
export const MAXIMUM_QUERY_LENGTH = 200;

/** The trimmed `text` once typing pauses. Clearing the field applies at once. */
export function useSearchQuery(text: string): string {
  const trimmedText = text.trim();
  const debouncedText = useDebouncedValue(trimmedText, DEBOUNCE_MS);
  return trimmedText && debouncedText;
}

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  /** Shows a Cancel button. */
  onCancel?: () => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, onCancel, autoFocus }: SearchFieldProps): ReactNode {
  const { colors } = useTheme();
  const { gutter } = useLayout();
  const { isTelevision } = usePlatform();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.row, { paddingHorizontal: gutter }]}>
      <View style={[styles.field, { backgroundColor: colors.fill }]}>
        <Icon icon={Search} size={18} color="textSecondary" />
        <Input
          role="searchbox"
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.textSecondary}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus={autoFocus}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          maxLength={MAXIMUM_QUERY_LENGTH}
          style={styles.input}
        />
        {isTelevision && isFocused && <FocusRing radius={radii.round} />}
        {value !== "" && (
          <IconButton
            label="Clear search"
            icon={CircleX}
            iconSize={18}
            variant="plain"
            color="textSecondary"
            onPress={() => onChange("")}
          />
        )}
      </View>
      {onCancel && (
        <Button label="Cancel" variant="plain" size="medium" onPress={onCancel} style={styles.cancel} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingVertical: spacing.xs },
  field: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingLeft: 14,
    borderRadius: radii.round,
  },
  input: { minHeight: 44 },
  cancel: { marginRight: -spacing.lg },
});
