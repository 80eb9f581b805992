import type { Page as ListPage } from "@mantel/contract/common";
import { ChevronLeft, ChevronRight, RefreshCw, ServerCrash, type LucideIcon } from "lucide-react";
import type { ReactNode } from "react";
import { Link } from "wouter";
import type { Query } from "../api/queries";
import { Button, IconButton } from "./button";

interface PageProps {
  title: string;
  description?: string;
  parent?: { label: string; href: string };
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, description, parent, actions, children }: PageProps): ReactNode {
  return (
    <div className="page">
      <title>{`${title} · Mantel`}</title>
      {parent && (
        <Link className="back" href={parent.href}>
          <ChevronLeft />
          {parent.label}
        </Link>
      )}
      <header>
        <h1>{title}</h1>
        <div className="actions">{actions}</div>
        {description && <p className="secondary">{description}</p>}
      </header>
      {children}
    </div>
  );
}

export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <section aria-label={title}>
      <header>
        <h2 className="overline">{title}</h2>
        {action}
      </header>
      {children}
    </section>
  );
}

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  isFailure?: boolean;
  action?: ReactNode;
}

export function EmptyState({ icon: Icon, title, message, isFailure, action }: EmptyStateProps): ReactNode {
  return (
    <div className="empty" role={isFailure ? "alert" : undefined}>
      <div className={isFailure ? "shelf failure" : "shelf"}>
        <span>
          <Icon />
        </span>
      </div>
      <h2>{title}</h2>
      <p className="secondary">{message}</p>
      {action}
    </div>
  );
}

/** Draws a query's data, or its loading or failed state. */
export function Loaded<Data>({
  query,
  children,
}: {
  query: Query<Data>;
  children: (data: Data) => ReactNode;
}): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <div className="skeleton" role="status" aria-label="Loading" />;
  const retry = (
    <Button variant="primary" icon={RefreshCw} onClick={() => void query.mutate()}>
      Retry
    </Button>
  );
  return (
    <EmptyState
      isFailure
      icon={ServerCrash}
      title={query.error.message}
      message="This couldn’t be loaded just now."
      action={retry}
    />
  );
}

export function Pagination({
  list,
  onChange,
}: {
  list: ListPage<unknown>;
  onChange: (page: number) => void;
}): ReactNode {
  const pageCount = Math.ceil(list.totalCount / list.pageSize);
  if (pageCount <= 1 && list.page === 1) return null;
  return (
    <nav className="pagination" aria-label="Pages">
      <IconButton
        label="Previous page"
        icon={ChevronLeft}
        disabled={list.page <= 1}
        onClick={() => onChange(list.page - 1)}
      />
      <span className="secondary">
        Page {list.page} of {pageCount}
      </span>
      <IconButton
        label="Next page"
        icon={ChevronRight}
        disabled={list.page >= pageCount}
        onClick={() => onChange(list.page + 1)}
      />
    </nav>
  );
}
