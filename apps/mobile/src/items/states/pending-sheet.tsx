import type { ReactNode } from "react";
import type { Query } from "../../data/use-query";
import { Sheet } from "../../ui/sheet";
import { Skeleton, SkeletonGroup } from "../../ui/skeleton";
import { spacing } from "../../ui/tokens";
import { InlineError } from "./inline-error";

/** A sheet whose query has no data yet. */
export function PendingSheet({ title, query }: { title: string; query: Query<unknown> }): ReactNode {
  return (
    <Sheet title={title}>
      {query.error ? (
        <InlineError error={query.error} onRetry={query.refresh} />
      ) : (
        <SkeletonGroup style={{ gap: spacing.xxxl, paddingVertical: spacing.xl }}>
          <Skeleton width="55%" />
          <Skeleton width="70%" />
          <Skeleton width="40%" />
        </SkeletonGroup>
      )}
    </Sheet>
  );
}
