import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useImperativeHandle, useRef, type ReactNode, type Ref } from "react";
import { StyleSheet, View } from "react-native";
import type { PagedQuery } from "../../data/use-paged-query";
import type { Query } from "../../data/use-query";
import { ColumnCell } from "../../ui/columns";
import { useBottomInset, useLayout } from "../../ui/layout";
import { usePullToRefresh } from "../../ui/pull-to-refresh";
import { createUniformRowMapping, useScrollAnchor } from "../../ui/scroll-anchor";
import { Spinner } from "../../ui/spinner";
import { FOCUS_CLEARANCE, spacing } from "../../ui/tokens";
import { InlineError } from "../states/inline-error";
import { QueryError } from "../states/query-error";

export type ListQuery<Entry> = Query<Entry[]> & Partial<PagedQuery<Entry>>;

export interface PagedListProps<Entry> extends Omit<FlashListProps<Entry>, "data"> {
  query: ListQuery<Entry>;
  /** Completes "couldn’t load …" in the error state of a list without a header. */
  subject?: string;
  skeleton: ReactNode;
  emptyState: ReactNode;
  /** Sets the rows in two columns when the layout is wide. */
  hasColumns?: boolean;
  /** How many cards one entry of `query` holds, where that changes with the width. */
  entriesPerRow?: number;
  ref?: Ref<FlashListRef<Entry> | null>;
}

/** A virtualized list of a query's entries, with its loading, empty and error states and pull to refresh. */
export function PagedList<Entry>({
  query,
  subject = "this list",
  skeleton,
  emptyState,
  hasColumns,
  entriesPerRow = 1,
  ref,
  renderItem,
  ...props
}: PagedListProps<Entry>): ReactNode {
  const paddingBottom = useBottomInset() + spacing.lg;
  const refreshControl = usePullToRefresh(query.refresh);
  const { formFactor, isWide } = useLayout();
  const paddingTop = formFactor === "television" && !props.ListHeaderComponent ? FOCUS_CLEARANCE : 0;
  const list = useRef<FlashListRef<Entry>>(null);
  useImperativeHandle<FlashListRef<Entry> | null, FlashListRef<Entry> | null>(ref, () => list.current, []);
  const recordAnchor = useScrollAnchor(list, createUniformRowMapping(entriesPerRow));

  function renderPlaceholder(): ReactNode {
    const { data, error, refresh } = query;
    const hasHeader = Boolean(props.ListHeaderComponent);
    if (data) return <View style={!hasHeader && styles.fullState}>{emptyState}</View>;
    if (!error) return skeleton;
    if (hasHeader) return <InlineError error={error} onRetry={refresh} />;
    return (
      <View style={styles.fullState}>
        <QueryError error={error} subject={subject} onRetry={refresh} />
      </View>
    );
  }

  return (
    <FlashList
      ref={list}
      data={query.data}
      numColumns={hasColumns && isWide ? 2 : 1}
      renderItem={
        hasColumns ? (info) => <ColumnCell index={info.index}>{renderItem?.(info)}</ColumnCell> : renderItem
      }
      onEndReached={query.loadMore}
      onEndReachedThreshold={2}
      // Anchoring would keep the old first row in view after a new sort or a refresh.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingTop, paddingBottom }}
      ListEmptyComponent={<View>{renderPlaceholder()}</View>}
      ListFooterComponent={query.hasMore ? <NextPageStatus query={query} /> : null}
      {...props}
      onScroll={(event) => {
        recordAnchor(event);
        query.setVisibleIndex?.((list.current?.getFirstVisibleIndex() ?? 0) * entriesPerRow);
        props.onScroll?.(event);
      }}
    />
  );
}

function NextPageStatus<Entry>({ query }: { query: ListQuery<Entry> }): ReactNode {
  if (query.error) return <InlineError error={query.error} onRetry={query.refresh} />;
  return <Spinner label="Loading more" style={styles.nextPage} />;
}

const styles = StyleSheet.create({
  fullState: { paddingTop: spacing.huge },
  nextPage: { padding: spacing.xl },
});
