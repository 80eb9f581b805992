import { ChevronRight, Film, Plus } from "lucide-react";
import { useState, type ReactNode } from "react";
import { useLibraries } from "../../api/libraries";
import { Button } from "../../ui/button";
import { Dialog } from "../../ui/dialog";
import { EmptyState } from "../../ui/empty-state";
import { LoadedList } from "../../ui/loaded";
import { Page } from "../../ui/page";
import { LibraryForm } from "./library-form";
import { LibraryRow } from "./library-row";

export function LibrariesPage(): ReactNode {
  const libraries = useLibraries();
  const [isAdding, setIsAdding] = useState(false);
  const closeDialog = (): void => setIsAdding(false);
  const addButton = (
    <Button variant="primary" icon={Plus} onClick={() => setIsAdding(true)}>
      New library
    </Button>
  );
  const emptyState = (
    <EmptyState
      icon={Film}
      title="No libraries yet"
      message="Point Mantel at a folder of movies, music, books or photos."
      action={addButton}
    />
  );

  return (
    <Page title="Libraries" actions={libraries.data?.length !== 0 && addButton}>
      <LoadedList query={libraries} empty={emptyState}>
        {(library) => (
          <LibraryRow key={library.id} library={library} href={`/libraries/${library.id}`}>
            <ChevronRight />
          </LibraryRow>
        )}
      </LoadedList>
      {isAdding && (
        <Dialog title="New library" onClose={closeDialog}>
          <LibraryForm otherLibraries={libraries.data} onSuccess={closeDialog} />
        </Dialog>
      )}
    </Page>
  );
}
