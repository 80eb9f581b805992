import CircleCheck from "lucide-react-native/icons/circle-check";
import Server from "lucide-react-native/icons/server";
import ServerOff from "lucide-react-native/icons/server-off";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "../../../ui/icon";
import { useHasLargeText } from "../../../ui/layout";
import { Footnote, Text } from "../../../ui/text";
import { useTheme } from "../../../ui/theme";
import { radii, spacing } from "../../../ui/tokens";
import { MINIMUM_SERVER_VERSION, type ServerCheck } from "./check-server";

function describeCheck(check: ServerCheck): [title: string, detail: string] {
  switch (check.status) {
    case "found":
      return [check.info.name, `Version ${check.info.version}`];
    case "tooOld":
      return [
        "This server is too old",
        `${check.info.name} runs version ${check.info.version}. Update it to ${MINIMUM_SERVER_VERSION} or newer.`,
      ];
    case "invalidAddress":
      return ["Enter your server’s address", "It looks like 192.168.1.5 or nas:4780."];
    case "unreachable":
      return ["Server not reachable", "Check the address and your Wi-Fi."];
    case "httpsUnreachable":
      return ["Server not reachable", "Check the address. For a server without HTTPS, start it with http://"];
    case "serverError":
      return ["Server error, try again", "The server may still be starting."];
    case "otherProduct":
      return ["This isn’t a Mantel server", "Something else answered. Check the address and its port."];
  }
}

export function ServerCheckCard({ check }: { check: ServerCheck }): ReactNode {
  const { colors } = useTheme();
  const [title, detail] = describeCheck(check);
  const hasLargeText = useHasLargeText();
  const isFound = check.status === "found";
  return (
    <View
      accessible
      role={isFound ? "status" : "alert"}
      aria-live="polite"
      style={[styles.card, { backgroundColor: colors.surface }]}
    >
      {!hasLargeText && (
        <View style={[styles.iconTile, { backgroundColor: colors.surfaceRaised }]}>
          <Icon icon={isFound ? Server : ServerOff} size={22} color={isFound ? "text" : "danger"} />
        </View>
      )}
      <View style={styles.texts}>
        <Text variant="bodyMedium">{title}</Text>
        <Footnote>{detail}</Footnote>
      </View>
      {isFound && (
        <View style={styles.found}>
          <Icon icon={CircleCheck} size={18} color="success" />
          <Text variant="label" color="success">
            Found
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: 14,
    borderRadius: radii.card,
  },
  iconTile: { width: 44, height: 44, alignItems: "center", justifyContent: "center", borderRadius: 12 },
  texts: { flex: 1 },
  found: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
