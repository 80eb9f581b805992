import type { MediaRequest } from "@mantel/contract/requests";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { activeAccountAtom } from "../../data/saved-servers";
import { Artwork } from "../../items/artwork/artwork";
import { joinMetadataFields } from "../../items/item-text";
import { KINDS } from "../../items/kinds";
import { Icon } from "../../ui/icon";
import { useLayout } from "../../ui/layout";
import { Divider } from "../../ui/list";
import { Pressable } from "../../ui/pressable";
import { Footnote, Text } from "../../ui/text";
import { useTheme } from "../../ui/theme";
import { radii, spacing } from "../../ui/tokens";
import { describeDownload, DownloadStatus } from "./download-status";
import { getRequestKindLabel, STATUS_LABELS } from "./request-text";
import { describeRelease, StatusLine } from "./status-line";

export const THUMBNAIL_SIZE = { width: 44, height: 64 };

interface RequestRowProps {
  request: MediaRequest;
  /** The rows of a virtualized list draw one card between them. */
  isFirst: boolean;
  isLast: boolean;
}

export function RequestRow({ request, isFirst, isLast }: RequestRowProps): ReactNode {
  const { colors } = useTheme();
  const { gutter, hasLargeText } = useLayout();
  const isAdmin = useAtomValue(activeAccountAtom)?.isAdmin;
  const { id, title, kind, username, note, status, item, acquisition } = request;
  const subtitle = joinMetadataFields(getRequestKindLabel(kind), isAdmin && username, note && `“${note}”`);
  return (
    <View
      style={[
        { marginHorizontal: gutter, backgroundColor: colors.surface },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {!isFirst && <Divider />}
      <Pressable
        role="button"
        label={[
          title,
          subtitle,
          STATUS_LABELS[status],
          describeRelease(request),
          acquisition && describeDownload(acquisition),
        ]
          .filter(Boolean)
          .join(", ")}
        focusEffect="highlight"
        focusRadius={radii.card}
        onPress={() => router.push(`/request/${id}`)}
        style={styles.row}
      >
        {item ? (
          <Artwork item={item} {...THUMBNAIL_SIZE} radius={radii.album} />
        ) : (
          <View style={[styles.tile, { backgroundColor: colors.surfaceRaised }]}>
            <Icon icon={KINDS[kind].icon} color="textSecondary" />
          </View>
        )}
        <View style={styles.texts}>
          <Text variant="bodyMedium" numberOfLines={2}>
            {title}
          </Text>
          <Footnote numberOfLines={hasLargeText ? 2 : 1}>{subtitle}</Footnote>
          <StatusLine request={request} />
          {acquisition && <DownloadStatus acquisition={acquisition} />}
        </View>
        <Icon icon={ChevronRight} size={17} color="textTertiary" />
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: 14 },
  tile: { ...THUMBNAIL_SIZE, alignItems: "center", justifyContent: "center", borderRadius: radii.album },
  texts: { flex: 1 },
});
