import type { DirectoryListing } from "@mantel/contract/management";
import { ChevronRight, CornerLeftUp, Folder } from "lucide-react";
import { useState, type KeyboardEvent, type ReactNode } from "react";
import { useQuery, type Query } from "../../api/queries";
import { Button } from "../../ui/button";
import { Dialog } from "../../ui/dialog";
import { TextField } from "../../ui/fields";

export function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf("/")) || "/";
}

function useListing(path: string | null): Query<DirectoryListing> {
  return useQuery(path === null ? null : `/api/admin/directories?path=${encodeURIComponent(path)}`, {
    keepPreviousData: true,
  });
}

interface DirectoryPickerProps {
  initialPath?: string;
  onChoose: (path: string) => void;
  onClose: () => void;
}

export function DirectoryPicker({ initialPath = "/", onChoose, onClose }: DirectoryPickerProps): ReactNode {
  const [path, setPath] = useState(initialPath);
  const { data: listing, error, isLoading } = useListing(path);
  // A half-typed name isn't an error while the name of some directory starts with it.
  const siblings = useListing(getParentPath(path)).data?.directories ?? [];
  const completions = siblings.filter(
    (sibling) => sibling.path !== path && sibling.path.toLowerCase().startsWith(path.toLowerCase()),
  );
  const directories = error ? completions : listing?.directories;
  const parentPath = error ? getParentPath(path) : listing?.parentPath;
  // The picker opens at the root, where one hasty press would scan the whole machine.
  const chosenPath = error || isLoading || !parentPath ? undefined : listing?.path;

  function chooseOnEnter(event: KeyboardEvent): void {
    if (event.key !== "Enter") return;
    // The picker lies inside another form, which Enter would submit.
    event.preventDefault();
    if (chosenPath) onChoose(chosenPath);
  }

  return (
    <Dialog title="Choose a folder" onClose={onClose}>
      <div className="stack directory-picker">
        <TextField
          label="Folder on the server"
          value={path}
          error={completions.length === 0 ? error : undefined}
          autoCapitalize="none"
          spellCheck={false}
          onChange={(event) => setPath(event.target.value)}
          onKeyDown={chooseOnEnter}
        />
        <div key={listing?.path} className="card">
          {parentPath && (
            <button type="button" className="row" onClick={() => setPath(parentPath)}>
              <CornerLeftUp />
              <span className="grow secondary">Up one level</span>
            </button>
          )}
          {directories?.map((directory) => (
            <button
              key={directory.path}
              type="button"
              className="row"
              onClick={() => setPath(directory.path)}
            >
              <Folder />
              <span className="grow">{directory.name}</span>
              <ChevronRight />
            </button>
          ))}
          {!error && directories?.length === 0 && (
            <p className="row hint">No folders inside this one. Its files aren’t listed here.</p>
          )}
        </div>
        <footer>
          <div className="actions">
            <Button
              variant="primary"
              disabled={!chosenPath}
              onClick={() => chosenPath && onChoose(chosenPath)}
            >
              Use this folder
            </Button>
          </div>
        </footer>
      </div>
    </Dialog>
  );
}
