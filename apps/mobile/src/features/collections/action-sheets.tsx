import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useEditCollection } from "../../data/collections/use-collections";
import { openCollectionSheet, type CollectionReference } from "../../items/collection-navigation";
import { ConfirmationSheet } from "../../ui/confirmation-sheet";
import { ListRow } from "../../ui/list";
import { goBack } from "../../ui/navigation";
import { Sheet } from "../../ui/sheet";

const ACTIONS = [
  { sheet: "rename-collection", title: "Rename", icon: Pencil, tone: "text" },
  { sheet: "delete-collection", title: "Delete", icon: Trash, tone: "danger" },
] as const;

export function CollectionActionsSheet(collection: CollectionReference): ReactNode {
  return (
    <Sheet title={collection.name}>
      <View>
        {ACTIONS.map(({ sheet, ...row }) => (
          <ListRow
            key={sheet}
            {...row}
            isFlush
            trailing={null}
            onPress={() => {
              goBack();
              openCollectionSheet(sheet, collection);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

export function DeleteCollectionSheet({ id, name }: CollectionReference): ReactNode {
  const editCollection = useEditCollection();
  return (
    <ConfirmationSheet
      title={`Delete “${name}”?`}
      message="The collection goes for good. Everything in it stays in your library."
      action={{
        label: "Delete",
        onPress() {
          editCollection({ action: "delete", collectionId: id });
          goBack();
        },
      }}
    />
  );
}
