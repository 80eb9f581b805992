import { RefreshCw, SearchX, ServerCrash, ServerOff } from "lucide-react";
import type { ReactNode } from "react";
import type { ApiError } from "../api/client";
import type { Query } from "../api/queries";
import { Button } from "./button";
import { EmptyState } from "./empty-state";

const SKELETON_ROW_COUNT = 3;

/** `rows` and `cards` stand for a list and a grid, `line` for one short row, and `page` for a title above rows. */
type SkeletonLayout = "rows" | "cards" | "line" | "page";

function Skeleton({ layout }: { layout: SkeletonLayout }): ReactNode {
  const rows = Array.from({ length: layout === "line" ? 1 : SKELETON_ROW_COUNT }, (_, index) => (
    <div key={index} className="row">
      {layout !== "line" && <span className="tile" />}
      <span className="grow" />
    </div>
  ));
  return (
    <div className={`skeleton ${layout}`} role="status" aria-label="Loading">
      {layout === "page" && <header />}
      <div className={layout === "cards" ? "grid" : "card"}>{rows}</div>
    </div>
  );
}

function Failure({ error, onRetry }: { error: ApiError; onRetry: () => void }): ReactNode {
  if (error.status === 404) {
    return <EmptyState isFailure icon={SearchX} title="Not found" message="It may have been removed." />;
  }
  const retryButton = (
    <Button variant="primary" icon={RefreshCw} onClick={onRetry}>
      Retry
    </Button>
  );
  const description =
    error.status === 0
      ? { icon: ServerOff, title: error.message, message: "Check that it’s running, and your connection." }
      : { icon: ServerCrash, title: "This couldn’t be loaded", message: error.message };
  return <EmptyState isFailure {...description} action={retryButton} />;
}

interface LoadedProps<Data> {
  query: Query<Data>;
  skeleton?: SkeletonLayout;
  children: (data: Data) => ReactNode;
}

/** Draws a query's data, or its loading or failed state. */
export function Loaded<Data>({ query, skeleton = "rows", children }: LoadedProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.error) return <Failure error={query.error} onRetry={() => void query.mutate()} />;
  return <Skeleton layout={skeleton} />;
}

interface LoadedListProps<Entry> extends Omit<LoadedProps<Entry[]>, "children"> {
  /** Takes the place of a list without entries. */
  empty: ReactNode;
  /** Returns a `Row` with a key. */
  children: (entry: Entry) => ReactNode;
}

export function LoadedList<Entry>({ empty, children, ...loadedProps }: LoadedListProps<Entry>): ReactNode {
  return (
    <Loaded {...loadedProps}>
      {(entries) => (entries.length === 0 ? empty : <ul className="card">{entries.map(children)}</ul>)}
    </Loaded>
  );
}
