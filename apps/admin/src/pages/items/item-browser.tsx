import type { Page } from "@mantel/contract/common";
import type { Item } from "@mantel/contract/items";
import { ChevronRight } from "lucide-react";
import { useState, type ReactNode } from "react";
import { useQuery } from "../../api/queries";
import { Cover } from "../../ui/cover";
import { SearchField } from "../../ui/fields";
import { Loaded } from "../../ui/loaded";
import { Pagination } from "../../ui/pagination";
import { Row } from "../../ui/row";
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

  return (
    <div className="stack item-browser">
      {isSearchable && (
        <SearchField value={view.q} onChange={(event) => setView({ q: event.target.value, page: 1 })} />
      )}
      <Loaded query={items}>
        {(list) => (
          <>
            <ul className="card">
              {list.items.map((item) => (
                <Row
                  key={item.id}
                  leading={<Cover item={item} />}
                  title={item.title}
                  href={onChoose ? undefined : `/libraries/items/${item.id}`}
                  onClick={onChoose && (() => onChoose(item))}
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
