import Layers from "lucide-react-native/icons/layers";
import type { ReactNode } from "react";
import { useHome } from "../../api/home";
import { Screen, ScreenHeader } from "../../ui/screen";
import { EmptyState } from "../../ui/state-view";
import { CardGrid } from "../cards/card-grid";
import { CollectionCard } from "../cards/cover-stack-card";

export function CollectionsScreen(): ReactNode {
  const home = useHome();
  return (
    <Screen>
      <ScreenHeader title="Collections" />
      <CardGrid
        query={{ ...home, data: home.data?.collections }}
        subject="your collections"
        shape="collection"
        getKey={({ id }) => id}
        renderCard={(collection, width) => <CollectionCard collection={collection} width={width} />}
        emptyState={
          <EmptyState
            icon={Layers}
            title="No collections yet"
            message="Collections keep movies, music and books that belong together on one shelf."
          />
        }
      />
    </Screen>
  );
}
