import type { MediaRequest, RequestStatus } from "@mantel/contract/requests";
import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Clock from "lucide-react-native/icons/clock";
import ThumbsUp from "lucide-react-native/icons/thumbs-up";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "../../ui/icon";
import { useHasLargeText } from "../../ui/layout";
import type { ColorName } from "../../ui/palettes";
import { Footnote, Text } from "../../ui/text";
import { formatRelease, STATUS_LABELS } from "./request-text";

const STATUS_APPEARANCES: Record<RequestStatus, { icon: LucideIcon; color: ColorName }> = {
  pending: { icon: Clock, color: "textSecondary" },
  approved: { icon: ThumbsUp, color: "info" },
  available: { icon: CircleCheck, color: "success" },
  declined: { icon: CircleAlert, color: "danger" },
};

/** Null once the date no longer matters. */
export function describeRelease({ status, releaseDate }: MediaRequest): string | null {
  return releaseDate && (status === "pending" || status === "approved") ? formatRelease(releaseDate) : null;
}

export function StatusLine({ request }: { request: MediaRequest }): ReactNode {
  const { icon, color } = STATUS_APPEARANCES[request.status];
  const hasLargeText = useHasLargeText();
  const releaseText = describeRelease(request);
  return (
    <View style={styles.line}>
      {!hasLargeText && (
        <View style={styles.icon}>
          <Icon icon={icon} size={14} color={color} strokeWidth={2.1} />
        </View>
      )}
      <Text variant="label" color={color} style={styles.text}>
        {STATUS_LABELS[request.status]}
        {releaseText && <Footnote>{` · ${releaseText}`}</Footnote>}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", gap: 5, marginTop: 3 },
  icon: { paddingTop: 2 },
  text: { flex: 1 },
});
