import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useEditCollection } from "../../data/collections/use-collections";
import { openCollectionSheet, type CollectionReference } from "../../items/collection-navigation";
import { ConfirmationSheet } from "../../ui/confirmation-sheet";
import { ActionMenu, type MenuAction } from "../../ui/menu";
import { goBack } from "../../ui/navigation";
import { Sheet } from "../../ui/sheet";

export function listCollectionActions(collection: CollectionReference): MenuAction[] {
  return [
    { label: "Rename", icon: Pencil, onPress: () => openCollectionSheet("rename-collection", collection) },
    {
      label: "Delete",
      icon: Trash,
      tone: "danger",
      onPress: () => openCollectionSheet("delete-collection", collection),
    },
  ];
}

export function CollectionActionsSheet(collection: CollectionReference): ReactNode {
  return (
    <Sheet title={collection.name}>
      <ActionMenu actions={listCollectionActions(collection)} />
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
