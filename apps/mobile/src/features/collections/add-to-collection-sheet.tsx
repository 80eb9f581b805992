import type { Collection } from "@mantel/contract/collections";
import type { Item } from "@mantel/contract/items";
import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useCollections, useCoverItems, useEditCollection } from "../../data/collections/use-collections";
import { RowsSkeleton } from "../../items/cards/card-skeletons";
import { formatItemCount } from "../../items/cards/collection-card";
import { CoverStack } from "../../items/cards/cover-stack-card";
import { ASPECT_RATIOS } from "../../items/kinds";
import { InlineError } from "../../items/states/inline-error";
import { usePlatform } from "../../platform/context";
import { Icon } from "../../ui/icon";
import { ListRow } from "../../ui/list";
import { goBack } from "../../ui/navigation";
import { Sheet } from "../../ui/sheet";
import { useTheme } from "../../ui/theme";
import { radii } from "../../ui/tokens";

const THUMBNAIL_WIDTH = 62;

function MembershipRow({ collection, item }: { collection: Collection; item: Item }): ReactNode {
  const { colors } = useTheme();
  const { haptics } = usePlatform();
  const editCollection = useEditCollection();
  const coverItems = useCoverItems(collection);
  const isMember = collection.itemIds.includes(item.id);

  function toggleMembership(): void {
    haptics.signalSelection();
    editCollection({
      action: isMember ? "removeItem" : "addItem",
      collectionId: collection.id,
      itemId: item.id,
    });
  }

  const markColors = isMember
    ? { borderColor: colors.accent, backgroundColor: colors.accent }
    : { borderColor: colors.textTertiary };
  return (
    <ListRow
      isFlush
      role="checkbox"
      aria-checked={isMember}
      title={collection.name}
      subtitle={formatItemCount(collection)}
      leading={<CoverStack items={coverItems} width={THUMBNAIL_WIDTH} radius={radii.poster} />}
      trailing={
        <View style={[styles.mark, markColors]}>
          {isMember && <Icon icon={Check} size={15} color="textInverse" strokeWidth={3} />}
        </View>
      }
      onPress={toggleMembership}
    />
  );
}

export function AddToCollectionSheet({ item }: { item: Item }): ReactNode {
  const { colors } = useTheme();
  const { data: collections, error, isLoading, refresh } = useCollections();
  return (
    <Sheet title="Add to collection" subtitle={item.title} action={{ label: "Done", onPress: goBack }}>
      <View>
        <ListRow
          isFlush
          title="New collection"
          tone="accent"
          leading={
            <View style={[styles.newTile, { backgroundColor: colors.surfaceRaised }]}>
              <Icon icon={Plus} color="accent" />
            </View>
          }
          trailing={null}
          onPress={() => router.push({ pathname: "/new-collection", params: { itemId: item.id } })}
        />
        {collections?.map((collection) => (
          <MembershipRow key={collection.id} collection={collection} item={item} />
        ))}
        {isLoading && (
          <RowsSkeleton
            width={THUMBNAIL_WIDTH}
            height={THUMBNAIL_WIDTH / ASPECT_RATIOS.collection}
            rowCount={3}
            isFlush
          />
        )}
        {!collections && error && <InlineError error={error} onRetry={refresh} />}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  newTile: {
    alignItems: "center",
    justifyContent: "center",
    width: THUMBNAIL_WIDTH,
    aspectRatio: ASPECT_RATIOS.collection,
    borderRadius: radii.poster,
  },
  mark: {
    alignItems: "center",
    justifyContent: "center",
    width: 26,
    height: 26,
    borderWidth: 1.5,
    borderRadius: radii.round,
  },
});
