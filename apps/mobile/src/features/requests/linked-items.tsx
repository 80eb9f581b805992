import type { Item } from "@mantel/contract/items";
import type { ReactNode } from "react";
import { ItemThumbnail } from "../../items/cards/item-row";
import { openItem } from "../../items/item-navigation";
import { formatByline, getKindLabel, joinMetadataFields } from "../../items/item-text";
import { ListGroup, ListRow } from "../../ui/list";
import { goBack } from "../../ui/navigation";

/** Items of the library inside a request's sheet. Pressing one closes the sheet and opens the item. */
export function LinkedItems({ title, items }: { title: string; items: Item[] }): ReactNode {
  if (items.length === 0) return null;
  return (
    <ListGroup title={title} isTranslucent>
      {items.map((item) => (
        <ListRow
          key={item.id}
          title={item.title}
          subtitle={joinMetadataFields(getKindLabel(item.kind), formatByline(item))}
          leading={<ItemThumbnail item={item} />}
          onPress={() => {
            goBack();
            openItem(item);
          }}
        />
      ))}
    </ListGroup>
  );
}
