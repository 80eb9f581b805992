import { zodResolver } from "@hookform/resolvers/zod";
import {
  MAXIMUM_COLLECTION_NAME_LENGTH,
  NAME_TAKEN_MESSAGE,
  renameCollectionSchema,
} from "@mantel/contract/collections";
import { useAtomValue } from "jotai";
import { useState, type ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { StyleSheet } from "react-native";
import { useAccount } from "../../data/account-provider";
import { isNameTaken } from "../../data/collections/collection-edits";
import { useCollections, useEditCollection } from "../../data/collections/use-collections";
import { activeAccountAtom } from "../../data/saved-servers";
import type { CollectionReference } from "../../items/collection-navigation";
import { SheetButtons } from "../../ui/confirmation-sheet";
import { goBack } from "../../ui/navigation";
import { Sheet } from "../../ui/sheet";
import { Caption } from "../../ui/text";
import { TextField } from "../../ui/text-field";
import { spacing } from "../../ui/tokens";

interface NameSheetProps {
  title: string;
  actionLabel: string;
  /** The collection that is being named. It doesn't conflict with itself. */
  collection: CollectionReference;
  onSave: (name: string) => void;
}

function NameSheet({ title, actionLabel, collection, onSave }: NameSheetProps): ReactNode {
  const collections = useCollections().data ?? [];
  const form = useForm({
    resolver: zodResolver(renameCollectionSchema),
    defaultValues: { name: collection.name },
  });
  const { field, fieldState } = useController({ control: form.control, name: "name" });
  const isTaken = isNameTaken(collections, field.value, collection.id);
  const { isSubmitting, isSubmitSuccessful } = form.formState;

  function submitName(): void {
    if (isTaken || isSubmitting || isSubmitSuccessful) return;
    void form.handleSubmit(({ name }) => {
      if (name !== collection.name) onSave(name);
      goBack();
    })();
  }

  return (
    <Sheet
      title={title}
      footer={<SheetButtons label={actionLabel} disabled={isTaken} onPress={submitName} />}
    >
      <TextField
        label="Name"
        autoFocus
        selectTextOnFocus
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={submitName}
        submitBehavior="submit"
        enterKeyHint="done"
        error={isTaken ? NAME_TAKEN_MESSAGE : fieldState.error?.message}
        trailing={
          <Caption tabular style={styles.counter}>
            {`${[...field.value.trim()].length}/${MAXIMUM_COLLECTION_NAME_LENGTH}`}
          </Caption>
        }
      />
    </Sheet>
  );
}

/** With `itemId`, the new collection starts with that item. */
export function NewCollectionSheet({ itemId }: { itemId?: string }): ReactNode {
  const { createId } = useAccount();
  const [collectionId] = useState(() => createId());
  const accountId = useAtomValue(activeAccountAtom)?.id ?? "";
  const editCollection = useEditCollection();
  return (
    <NameSheet
      title="New collection"
      actionLabel="Create"
      collection={{ id: collectionId, name: "" }}
      onSave={(name) => {
        editCollection({
          action: "create",
          collectionId,
          name,
          accountId,
          createdAt: new Date().toISOString(),
        });
        if (itemId) editCollection({ action: "addItem", collectionId, itemId });
      }}
    />
  );
}

export function RenameCollectionSheet(collection: CollectionReference): ReactNode {
  const editCollection = useEditCollection();
  return (
    <NameSheet
      title="Rename collection"
      actionLabel="Save"
      collection={collection}
      onSave={(name) => editCollection({ action: "rename", collectionId: collection.id, name })}
    />
  );
}

const styles = StyleSheet.create({ counter: { paddingRight: spacing.md } });
