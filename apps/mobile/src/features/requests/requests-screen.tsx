import type { RequestStatus } from "@mantel/contract/requests";
import { router } from "expo-router";
import Inbox from "lucide-react-native/icons/inbox";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../ui/button";
import { Chip, ChipRow } from "../../ui/chip";
import { Screen, ScreenHeader } from "../../ui/screen";
import { EmptyState } from "../../ui/state-view";
import { spacing } from "../../ui/tokens";
import { RowsSkeleton } from "../cards/card-skeletons";
import { PagedList } from "../cards/paged-list";
import { RequestRow, THUMBNAIL_SIZE } from "./request-row";
import { STATUS_OPTIONS } from "./request-text";
import { useLiveRequests } from "./use-requests";

const FILTERS = [{ value: null, label: "All" }, ...STATUS_OPTIONS];

export function RequestsScreen(): ReactNode {
  const query = useLiveRequests();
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
        hasBackButton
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
          {FILTERS.map(({ value, label }) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              isSelected={value === status}
              onPress={() => setStatus(value)}
            />
          ))}
        </ChipRow>
      </View>
      <PagedList
        query={{ ...query, data: requests }}
        subject="your requests"
        skeleton={<RowsSkeleton {...THUMBNAIL_SIZE} />}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <RequestRow request={item} isFirst={index === 0} isLast={item === requests?.at(-1)} />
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

const styles = StyleSheet.create({ filters: { paddingBottom: spacing.sm } });
