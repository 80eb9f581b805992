import type { Collection } from "@mantel/contract/collections";
import type { Item } from "@mantel/contract/items";
import { useIsFocused } from "expo-router";
import CircleMinus from "lucide-react-native/icons/circle-minus";
import { useEffect, useRef, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  useCollectionItems,
  useCollections,
  useEditCollection,
} from "../../data/collections/use-collections";
import { RowsSkeleton } from "../../items/cards/card-skeletons";
import { ItemRow } from "../../items/cards/item-row";
import { PagedList } from "../../items/cards/paged-list";
import { NotFoundScreen } from "../../items/states/not-found-screen";
import { QueryError } from "../../items/states/query-error";
import { IconButton } from "../../ui/button";
import { useLayout } from "../../ui/layout";
import { goBack } from "../../ui/navigation";
import { BackButton, Screen, ScreenHeader } from "../../ui/screen";
import { Text } from "../../ui/text";
import { useToast } from "../../ui/toast";
import { MINIMUM_TARGET_SIZE, spacing } from "../../ui/tokens";
import { TopBar, TopBarTitle, useScrollThreshold } from "../../ui/top-bar";
import { CollectionHeader } from "./collection-header";

/** The scroll offset at which the header's title nears the top bar. */
const TITLE_OFFSET = 200;
const SKELETON = <RowsSkeleton width={52} height={78} />;

function CollectionRow({ item, onRemove }: { item: Item; onRemove: () => void }): ReactNode {
  const { gutter, isWide } = useLayout();
  return (
    <View style={[styles.row, isWide && styles.alignedRow, { paddingRight: gutter - spacing.md }]}>
      <View style={styles.item}>
        <ItemRow item={item} hasChevron={false} />
      </View>
      <IconButton
        label={`Remove ${item.title}`}
        icon={CircleMinus}
        variant="plain"
        color="textSecondary"
        onPress={onRemove}
      />
    </View>
  );
}

interface CollectionDetailProps {
  collection: Collection;
  refreshCollections: () => Promise<unknown>;
}

function CollectionDetail({ collection, refreshCollections }: CollectionDetailProps): ReactNode {
  const items = useCollectionItems(collection);
  const editCollection = useEditCollection();
  const showToast = useToast();
  const [isScrolled, onScroll] = useScrollThreshold(TITLE_OFFSET);

  function removeItem(item: Item): void {
    const { id: collectionId, itemIds } = collection;
    const beforeItemId = itemIds[itemIds.indexOf(item.id) + 1];
    editCollection({ action: "removeItem", collectionId, itemId: item.id });
    showToast({
      message: `Removed “${item.title}”`,
      action: {
        label: "Undo",
        onPress: () => editCollection({ action: "addItem", collectionId, itemId: item.id, beforeItemId }),
      },
    });
  }

  return (
    <Screen isFullBleed>
      <TopBar isOpaque={isScrolled} isOverArtwork={false} paddingHorizontal={14}>
        <BackButton />
        {isScrolled && <TopBarTitle title={collection.name} style={styles.barTitle} />}
      </TopBar>
      <PagedList
        query={{ ...items, refresh: () => Promise.all([refreshCollections(), items.refresh()]) }}
        hasColumns
        skeleton={SKELETON}
        onScroll={onScroll}
        scrollEventThrottle={32}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={<CollectionHeader collection={collection} />}
        renderItem={({ item }) => <CollectionRow item={item} onRemove={() => removeItem(item)} />}
        emptyState={
          collection.itemIds.length === 0 && (
            <Text color="textSecondary" align="center" style={styles.emptyMessage}>
              Nothing here yet. Press and hold any title, then choose Add to collection.
            </Text>
          )
        }
      />
    </Screen>
  );
}

export function CollectionScreen({ collectionId }: { collectionId: string }): ReactNode {
  const { data, error, refresh } = useCollections();
  const collection = data?.find(({ id }) => id === collectionId);
  const isFocused = useIsFocused();
  const wasShown = useRef(false);
  if (collection) wasShown.current = true;
  const wasDeleted = wasShown.current && !collection;
  useEffect(() => {
    if (wasDeleted && isFocused) goBack();
  }, [wasDeleted, isFocused]);

  if (collection) return <CollectionDetail collection={collection} refreshCollections={refresh} />;
  if (wasDeleted) return <Screen>{null}</Screen>;
  if (data) return <NotFoundScreen />;
  return (
    <Screen>
      <ScreenHeader title="Collection" hasBackButton />
      {error ? <QueryError error={error} subject="this collection" onRetry={refresh} /> : SKELETON}
    </Screen>
  );
}

const styles = StyleSheet.create({
  barTitle: { marginRight: MINIMUM_TARGET_SIZE + spacing.md },
  row: { flexDirection: "row", alignItems: "center" },
  /** As high as a poster's row, so that a sleeve lines up with the row beside it. */
  alignedRow: { minHeight: 94 },
  item: { flex: 1 },
  emptyMessage: { alignSelf: "center", maxWidth: 290, paddingVertical: spacing.xxxl },
});
