import type { ManagedLibrary } from "@mantel/contract/library-management";
import { ChevronRight, Pencil, Trash2 } from "lucide-react";
import { useState, type ReactNode } from "react";
import { sendRequest } from "../../api/client";
import { useLibraries, useLibrarySummary } from "../../api/libraries";
import { IconButton } from "../../ui/button";
import { Confirmation, Dialog } from "../../ui/dialog";
import { formatPaths } from "../../ui/format";
import { Loaded } from "../../ui/loaded";
import { Page, Section } from "../../ui/page";
import { ItemBrowser } from "../items/item-browser";
import { ScanButton } from "../scans/scan-button";
import { ScanRow } from "../scans/scan-row";
import { LibraryForm } from "./library-form";
import { LoadedLibrary } from "./loaded-library";
import { LossDescription } from "./loss-description";

function RemovalConfirmation({
  library,
  onClose,
}: {
  library: ManagedLibrary;
  onClose: () => void;
}): ReactNode {
  return (
    <Confirmation
      title={`Remove ${library.name}?`}
      actionLabel="Remove library"
      onClose={onClose}
      onConfirm={() => sendRequest("DELETE", `/api/admin/libraries/${library.id}`)}
    >
      <Loaded query={useLibrarySummary(library)} skeleton="line">
        {({ removal }) => <LossDescription loss={removal} />}
      </Loaded>
    </Confirmation>
  );
}

function LibraryDetails({ library }: { library: ManagedLibrary }): ReactNode {
  const [openDialog, setOpenDialog] = useState<"edit" | "remove">();
  const closeDialog = (): void => setOpenDialog(undefined);
  const otherLibraries = useLibraries().data?.filter(({ id }) => id !== library.id);
  const actions = (
    <>
      <ScanButton library={library} />
      <IconButton label="Edit library" icon={Pencil} onClick={() => setOpenDialog("edit")} />
      <IconButton label="Remove library" icon={Trash2} onClick={() => setOpenDialog("remove")} />
    </>
  );
  return (
    <Page
      title={library.name}
      description={formatPaths(library.paths)}
      parent={{ label: "Libraries", href: "/libraries" }}
      actions={actions}
    >
      <ul className="card">
        <ScanRow library={library} title="Scans">
          <ChevronRight />
        </ScanRow>
      </ul>
      <Section title="Correct an item">
        {/* The server ignores `scan`, whose change loads the list again. */}
        <ItemBrowser filter={{ libraryId: library.id, scan: library.scan?.status ?? "" }} isSearchable />
      </Section>
      {openDialog === "edit" && (
        <Dialog title="Edit library" onClose={closeDialog}>
          <LibraryForm library={library} otherLibraries={otherLibraries} onSuccess={closeDialog} />
        </Dialog>
      )}
      {openDialog === "remove" && <RemovalConfirmation library={library} onClose={closeDialog} />}
    </Page>
  );
}

export function LibraryPage({ libraryId }: { libraryId: string }): ReactNode {
  return (
    <LoadedLibrary libraryId={libraryId}>{(library) => <LibraryDetails library={library} />}</LoadedLibrary>
  );
}
