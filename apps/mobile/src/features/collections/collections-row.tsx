import { router } from "expo-router";
import type { ReactNode } from "react";
import { CardRow } from "../cards/card-row";
import { CollectionCard } from "./collection-card";
import { useCollections } from "./use-collections";

/** Home's row. Its query also stores the list that "Add to collection" needs offline. */
export function CollectionsRow(): ReactNode {
  return (
    <CardRow
      title="Collections"
      entries={useCollections().data ?? []}
      shape="collection"
      renderCard={(collection, width) => <CollectionCard collection={collection} width={width} />}
      onSeeAll={() => router.navigate("/(app)/(tabs)/(collections)/collections")}
    />
  );
}
