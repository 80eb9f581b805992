import { ChevronRight, Film, Plus } from "lucide-react";
import { useState, type ReactNode } from "react";
import { useLibraries } from "../../api/libraries";
import { Button } from "../../ui/button";
import { Dialog } from "../../ui/dialog";
import { EmptyState, Loaded, Page } from "../../ui/page";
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

  return (
    <Page title="Libraries" actions={libraries.data?.length ? addButton : undefined}>
      <Loaded query={libraries}>
        {(list) =>
          list.length === 0 ? (
            <EmptyState
              icon={Film}
              title="No libraries yet"
              message="Point Mantel at a folder of movies, music, books or photos."
              action={addButton}
            />
          ) : (
            <ul className="card">
              {list.map((library) => (
                <LibraryRow key={library.id} library={library} href={`/libraries/${library.id}`}>
                  <ChevronRight />
                </LibraryRow>
              ))}
            </ul>
          )
        }
      </Loaded>
      {isAdding && (
        <Dialog title="New library" onClose={closeDialog}>
          <LibraryForm onSuccess={closeDialog} />
        </Dialog>
      )}
    </Page>
  );
}
