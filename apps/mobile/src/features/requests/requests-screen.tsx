import type { RequestStatus } from "@mantel/contract/requests";
import { router } from "expo-router";
import Inbox from "lucide-react-native/icons/inbox";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useLiveRequests } from "../../data/use-requests";
import { RowsSkeleton } from "../../items/cards/card-skeletons";
import { PagedList } from "../../items/cards/paged-list";
import { Button } from "../../ui/button";
import { ChipRow, RadioChips } from "../../ui/chip";
import { useLayout } from "../../ui/layout";
import { Screen, ScreenHeader } from "../../ui/screen";
import { EmptyState } from "../../ui/state-view";
import { useTheme } from "../../ui/theme";
import { radii, spacing } from "../../ui/tokens";
import { RequestRow, THUMBNAIL_SIZE } from "./request-row";
import { STATUS_OPTIONS } from "./request-text";

const FILTERS = [{ value: null, label: "All" }, ...STATUS_OPTIONS];

function RequestsSkeleton(): ReactNode {
  const { gutter } = useLayout();
  const { colors } = useTheme();
  return (
    <View style={[styles.skeleton, { marginHorizontal: gutter, backgroundColor: colors.surface }]}>
      <RowsSkeleton {...THUMBNAIL_SIZE} rowCount={4} isFlush />
    </View>
  );
}

export function RequestsScreen(): ReactNode {
  const query = useLiveRequests();
  const { formFactor, isWide } = useLayout();
  const [status, setStatus] = useState<RequestStatus | null>(null);
  const requests = query.data?.filter((request) => status === null || request.status === status);

  function openNewRequest(): void {
    setStatus(null);
    router.push("/new-request");
  }

  return (
    <Screen>
      <ScreenHeader
        title="Requests"
        hasBackButton={formFactor === "phone"}
        trailing={
          <Button
            label="New"
            accessibilityLabel="New request"
            icon={Plus}
            size="medium"
            onPress={openNewRequest}
          />
        }
      />
      <View role="radiogroup" aria-label="Filter by status" style={styles.filters}>
        <ChipRow>
          <RadioChips options={FILTERS} value={status} onChange={setStatus} />
        </ChipRow>
      </View>
      <PagedList
        query={{ ...query, data: requests }}
        hasColumns
        subject="your requests"
        skeleton={<RequestsSkeleton />}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <View style={isWide && styles.card}>
            <RequestRow
              request={item}
              isFirst={isWide || index === 0}
              isLast={isWide || item === requests?.at(-1)}
            />
          </View>
        )}
        emptyState={
          <EmptyState
            icon={Inbox}
            title={status ? `No ${status} requests` : "No requests yet"}
            message={
              status
                ? "Choose All to see the others."
                : "Missing a movie, an album or a book? Tap New to ask for it."
            }
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingBottom: spacing.sm },
  skeleton: { paddingHorizontal: 14, paddingVertical: 6, borderRadius: radii.card },
  card: { paddingBottom: spacing.lg },
});
