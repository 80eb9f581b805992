import type { DirectoryListing } from "@mantel/contract/management";
import { ChevronRight, CornerLeftUp, Folder } from "lucide-react";
import { useState, type ReactNode } from "react";
import { useQuery } from "../../api/queries";
import { Button } from "../../ui/button";
import { Dialog } from "../../ui/dialog";
import { TextField } from "../../ui/fields";

interface DirectoryPickerProps {
  onChoose: (path: string) => void;
  onClose: () => void;
}

export function DirectoryPicker({ onChoose, onClose }: DirectoryPickerProps): ReactNode {
  const [path, setPath] = useState("/");
  const { data, error, isLoading } = useQuery<DirectoryListing>(
    `/api/admin/directories?path=${encodeURIComponent(path)}`,
    { keepPreviousData: true },
  );
  const parentPath = data?.parentPath;

  return (
    <Dialog title="Choose a folder" onClose={onClose}>
      <div className="stack">
        <TextField
          label="Folder on the server"
          value={path}
          error={error}
          autoCapitalize="none"
          spellCheck={false}
          onChange={(event) => setPath(event.target.value)}
          // The picker lies inside the library's form, which Enter would submit.
          onKeyDown={(event) => event.key === "Enter" && event.preventDefault()}
        />
        <div className="card directories">
          {parentPath && (
            <button type="button" className="row" onClick={() => setPath(parentPath)}>
              <CornerLeftUp />
              <span className="grow secondary">Up one level</span>
            </button>
          )}
          {data?.directories.map((directory) => (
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
          {data?.directories.length === 0 && <p className="row hint">No folders inside this one</p>}
        </div>
        <footer>
          <Button
            variant="primary"
            disabled={!data || isLoading || error !== undefined}
            onClick={() => data && onChoose(data.path)}
          >
            Use this folder
          </Button>
        </footer>
      </div>
    </Dialog>
  );
}
