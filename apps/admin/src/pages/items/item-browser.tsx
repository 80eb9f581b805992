import type { Page } from "@mantel/contract/common";
import type { Item } from "@mantel/contract/items";
import { ChevronRight } from "lucide-react";
import { useState, type ReactNode } from "react";
import { Link } from "wouter";
import { useQuery } from "../../api/queries";
import { Loaded, Pagination } from "../../ui/page";
import { Cover, Row } from "../../ui/row";
import { describeItem } from "./item-facts";

interface ItemBrowserProps {
  /** Query parameters of `/api/items`. */
  filter: Record<string, string>;
  isSearchable?: boolean;
  /** Makes the rows choose an item instead of opening its page. */
  onChoose?: (item: Item) => void;
}

export function ItemBrowser({ filter, isSearchable, onChoose }: ItemBrowserProps): ReactNode {
  const [view, setView] = useState({ q: "", page: 1 });
  const parameters = new URLSearchParams({ ...filter, q: view.q, page: String(view.page) });
  const items = useQuery<Page<Item>>(`/api/items?${parameters.toString()}`, { keepPreviousData: true });

  const renderTitle = (item: Item): ReactNode =>
    onChoose ? (
      <button type="button" className="row-link" onClick={() => onChoose(item)}>
        {item.title}
      </button>
    ) : (
      <Link className="row-link" href={`/libraries/items/${item.id}`}>
        {item.title}
      </Link>
    );

  return (
    <div className="stack">
      {isSearchable && (
        <input
          type="search"
          aria-label="Search"
          placeholder="Search"
          maxLength={200}
          value={view.q}
          onChange={(event) => setView({ q: event.target.value, page: 1 })}
        />
      )}
      <Loaded query={items}>
        {(list) => (
          <>
            <ul className="card">
              {list.items.map((item) => (
                <Row
                  key={item.id}
                  leading={<Cover item={item} />}
                  title={renderTitle(item)}
                  subtitle={describeItem(item)}
                >
                  <ChevronRight />
                </Row>
              ))}
              {list.totalCount === 0 && (
                <li className="row hint">{view.q ? "Nothing matches that search." : "Nothing here yet."}</li>
              )}
            </ul>
            <Pagination list={list} onChange={(page) => setView({ ...view, page })} />
          </>
        )}
      </Loaded>
    </div>
  );
}
