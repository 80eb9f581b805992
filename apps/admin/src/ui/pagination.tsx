import type { Page } from "@mantel/contract/common";
import { ChevronLeft, ChevronRight } from "lucide-react";
import type { ReactNode } from "react";
import { IconButton } from "./button";

export function Pagination({
  list,
  onChange,
}: {
  list: Page<unknown>;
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
