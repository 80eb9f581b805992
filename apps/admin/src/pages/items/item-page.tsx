import type { ManagedItem } from "@mantel/contract/management";
import { ImageUp, Undo2 } from "lucide-react";
import { useRef, useState, type ReactNode } from "react";
import { sendRequest } from "../../api/client";
import { useAction, useQuery } from "../../api/queries";
import { Button } from "../../ui/button";
import { Cover } from "../../ui/cover";
import { Confirmation } from "../../ui/dialog";
import { ErrorMessage } from "../../ui/fields";
import { formatPaths } from "../../ui/format";
import { Loaded } from "../../ui/loaded";
import { Page, Section } from "../../ui/page";
import { ItemBrowser } from "./item-browser";
import { describeItem } from "./item-facts";
import { ItemForm } from "./item-form";

function ArtworkEditor({ item }: { item: ManagedItem }): ReactNode {
  const fileInput = useRef<HTMLInputElement>(null);
  const upload = useAction();

  function uploadChosenFile(input: HTMLInputElement): void {
    const file = input.files?.[0];
    if (file) void upload.run(() => sendRequest("PUT", `/api/admin/items/${item.id}/artwork`, file));
    input.value = "";
  }

  return (
    <div className="stack artwork-editor">
      <Cover item={item} isLarge />
      <input
        ref={fileInput}
        hidden
        type="file"
        accept="image/*"
        aria-label="Artwork file"
        onChange={(event) => uploadChosenFile(event.target)}
      />
      <Button icon={ImageUp} isPending={upload.isPending} onClick={() => fileInput.current?.click()}>
        Change artwork
      </Button>
      <ErrorMessage error={upload.error} />
    </div>
  );
}

function ItemDetails({ item }: { item: ManagedItem }): ReactNode {
  const [isReverting, setIsReverting] = useState(false);
  const parent = {
    label: "Back",
    href: item.parentId ? `/libraries/items/${item.parentId}` : `/libraries/${item.libraryId}`,
  };
  const revertButton = (
    <Button icon={Undo2} onClick={() => setIsReverting(true)}>
      Undo corrections
    </Button>
  );
  return (
    <Page
      title={item.title}
      description={`${describeItem(item)}. Corrections survive rescans, and never change your files.`}
      parent={parent}
      actions={item.isEdited && revertButton}
    >
      <div className="columns">
        <ArtworkEditor item={item} />
        <ItemForm item={item} />
      </div>
      {item.childCount > 0 && (
        <Section title="Contents">
          <ItemBrowser filter={{ parentId: item.id }} />
        </Section>
      )}
      {item.filePaths.length > 0 && (
        <Section title="Files">
          <ul className="card">
            {item.filePaths.map((path) => (
              <li key={path} className="row hint">
                {formatPaths([path])}
              </li>
            ))}
          </ul>
        </Section>
      )}
      {isReverting && (
        <Confirmation
          title="Undo corrections?"
          actionLabel="Undo corrections"
          onClose={() => setIsReverting(false)}
          onConfirm={() => sendRequest("DELETE", `/api/admin/items/${item.id}/edits`)}
        >
          <p>Every field and the artwork go back to what the scan found.</p>
        </Confirmation>
      )}
    </Page>
  );
}

export function ItemPage({ itemId }: { itemId: string }): ReactNode {
  const item = useQuery<ManagedItem>(`/api/admin/items/${itemId}`);
  return (
    <Loaded query={item} skeleton="page">
      {(data) => <ItemDetails item={data} />}
    </Loaded>
  );
}
