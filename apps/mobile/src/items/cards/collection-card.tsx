import type { Collection } from "@mantel/contract/collections";
import { router } from "expo-router";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useIsOffline } from "../../data/account-provider";
import { useCoverItems, usePendingEdits } from "../../data/collections/use-collections";
import { IconButton } from "../../ui/button";
import { openCollectionSheet } from "../collection-navigation";
import { formatCount } from "../item-text";
import { CoverStackCard } from "./cover-stack-card";

const MENU_SIZE = 36;

export function formatItemCount({ itemIds }: Collection): string {
  return formatCount(itemIds.length, ["item", "items"]);
}

interface CollectionCardProps {
  collection: Collection;
  width: number;
  hasMenu?: boolean;
}

export function CollectionCard({ collection, width, hasMenu }: CollectionCardProps): ReactNode {
  const coverItems = useCoverItems(collection);
  const isOffline = useIsOffline();
  const hasPendingEdit = usePendingEdits().some(({ collectionId }) => collectionId === collection.id);
  const openActions = (): void => openCollectionSheet("collection-actions", collection);
  return (
    <View>
      <CoverStackCard
        title={collection.name}
        subtitle={isOffline && hasPendingEdit ? "Waiting to sync" : formatItemCount(collection)}
        items={coverItems}
        width={width}
        captionInset={hasMenu ? MENU_SIZE : 0}
        onPress={() => router.push(`/collection/${collection.id}`)}
        onLongPress={openActions}
      />
      {hasMenu && (
        <IconButton
          label={`Options for ${collection.name}`}
          icon={Ellipsis}
          variant="plain"
          color="textSecondary"
          size={MENU_SIZE}
          iconSize={18}
          onPress={openActions}
          style={styles.menu}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ menu: { position: "absolute", right: -6, bottom: 0 } });
