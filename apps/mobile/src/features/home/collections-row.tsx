import { router } from "expo-router";
import type { ReactNode } from "react";
import { useCollections } from "../../data/collections/use-collections";
import { CardRow } from "../../items/cards/card-row";
import { CollectionCard } from "../../items/cards/collection-card";

/** Home's row. Home's own response keeps the list current. */
export function CollectionsRow(): ReactNode {
  return (
    <CardRow
      title="Collections"
      entries={useCollections({ isRevalidated: false }).data ?? []}
      shape="collection"
      renderCard={(collection, width) => <CollectionCard collection={collection} width={width} />}
      onSeeAll={() => router.navigate("/(app)/(tabs)/(collections)/collections")}
    />
  );
}
