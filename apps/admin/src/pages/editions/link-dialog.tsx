import type { Item } from "@mantel/contract/items";
import { useState, type ReactNode } from "react";
import { sendRequest } from "../../api/client";
import { useAction } from "../../api/queries";
import { Button } from "../../ui/button";
import { Dialog } from "../../ui/dialog";
import { ErrorMessage } from "../../ui/fields";
import { ItemBrowser } from "../items/item-browser";

/** Asks for an ebook, then for its audiobook. */
export function LinkDialog({ onClose }: { onClose: () => void }): ReactNode {
  const [ebook, setEbook] = useState<Item>();
  const action = useAction();

  async function linkAudiobook({ id: audiobookId }: Item): Promise<void> {
    const request = { ebookId: ebook?.id, audiobookId, linkMode: "shared" };
    if (await action.run(() => sendRequest("PUT", "/api/admin/edition-links", request))) onClose();
  }

  return (
    <Dialog title={ebook ? "Choose its audiobook" : "Choose an ebook"} onClose={onClose}>
      {ebook ? (
        <div className="stack">
          <div className="actions">
            <p className="grow secondary">It will share one position with “{ebook.title}”.</p>
            <Button variant="text" onClick={() => setEbook(undefined)}>
              Change
            </Button>
          </div>
          <ErrorMessage error={action.error} />
          <ItemBrowser
            filter={{ kind: "audiobook" }}
            isSearchable
            onChoose={(audiobook) => void linkAudiobook(audiobook)}
          />
        </div>
      ) : (
        <ItemBrowser filter={{ kind: "ebook" }} isSearchable onChoose={setEbook} />
      )}
    </Dialog>
  );
}
