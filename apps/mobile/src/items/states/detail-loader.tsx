import type { Item, ItemDetail } from "@mantel/contract/items";
import { useMemo, type ComponentType, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { isNotFound } from "../../api/errors";
import { useItem, useStoredItem } from "../../data/use-items";
import type { Query } from "../../data/use-query";
import { useLayout } from "../../ui/layout";
import { BackButton, Screen } from "../../ui/screen";
import { Skeleton, SkeletonGroup } from "../../ui/skeleton";
import { radii, spacing } from "../../ui/tokens";
import { TopBar } from "../../ui/top-bar";
import { HERO_HEIGHT_FRACTIONS, LargeHeroSkeleton } from "../heroes/large-hero-skeleton";
import { NotFoundScreen } from "./not-found-screen";
import { QueryError } from "./query-error";

export interface DetailProps {
  /** Has no versions or chapters until `query` has data. */
  item: ItemDetail;
  query: Query<ItemDetail>;
}

function createProvisionalDetail(item: Item): ItemDetail {
  return { ...item, versions: [], chapters: [], nextItem: null, unreadable: false, alignment: null };
}

interface DetailLoaderProps {
  itemId: string;
  component: ComponentType<DetailProps>;
}

/** Draws `component` as soon as anything is known of the item, and the loading or error state until then. */
export function DetailLoader({ itemId, component: Detail }: DetailLoaderProps): ReactNode {
  const query = useItem(itemId);
  const storedItem = useStoredItem(itemId);
  const item = useMemo(
    () => query.data ?? (storedItem && createProvisionalDetail(storedItem)),
    [query.data, storedItem],
  );
  if (isNotFound(query.error)) return <NotFoundScreen />;
  if (item) return <Detail item={item} query={query} />;
  return (
    <Screen>
      <TopBar isOpaque={false} isOverArtwork={false} paddingHorizontal={14}>
        <BackButton />
      </TopBar>
      {query.error ? (
        <QueryError error={query.error} subject="this title" onRetry={query.refresh} />
      ) : (
        <DetailSkeleton />
      )}
    </Screen>
  );
}

function DetailSkeleton(): ReactNode {
  const { formFactor, height, gutter } = useLayout();
  if (formFactor !== "phone") {
    return (
      <SkeletonGroup style={{ paddingHorizontal: gutter }}>
        <LargeHeroSkeleton height={height * HERO_HEIGHT_FRACTIONS.list} />
      </SkeletonGroup>
    );
  }
  return (
    <SkeletonGroup style={[styles.skeleton, { paddingHorizontal: gutter }]}>
      <Skeleton height={236} radius={radii.card} style={styles.block} />
      <Skeleton width="62%" height={36} />
      <Skeleton width="45%" />
      <Skeleton height={50} radius={radii.round} style={styles.block} />
      <Skeleton />
      <Skeleton />
      <Skeleton width="70%" />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md, paddingTop: 56 },
  block: { marginVertical: spacing.sm },
});
