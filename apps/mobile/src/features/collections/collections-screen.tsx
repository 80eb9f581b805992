import { router } from "expo-router";
import Layers from "lucide-react-native/icons/layers";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useCollections } from "../../data/collections/use-collections";
import { CardGrid } from "../../items/cards/card-grid";
import { CollectionCard } from "../../items/cards/collection-card";
import { usePlatform } from "../../platform/context";
import { IconButton } from "../../ui/button";
import { Screen, ScreenHeader } from "../../ui/screen";
import { EmptyState } from "../../ui/state-view";
import { spacing } from "../../ui/tokens";

const openNewCollection = (): void => router.push("/new-collection");

export function CollectionsScreen(): ReactNode {
  // A remote can't reach a button inside a card. The collection's own screen has the same actions.
  const { isTelevision } = usePlatform();
  const query = useCollections();
  return (
    <Screen>
      <View style={styles.header}>
        <ScreenHeader
          title="Collections"
          trailing={<IconButton label="New collection" icon={Plus} onPress={openNewCollection} />}
        />
      </View>
      <CardGrid
        query={query}
        subject="your collections"
        shape="collection"
        getKey={({ id }) => id}
        renderCard={(collection, width) => (
          <CollectionCard collection={collection} width={width} hasMenu={!isTelevision} />
        )}
        emptyState={
          <EmptyState
            icon={Layers}
            title="No collections yet"
            message="Keep movies, music and books that belong together on one shelf."
            action={{ label: "Start a collection", icon: Plus, onPress: openNewCollection }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.md } });
