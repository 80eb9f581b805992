import type { ReactNode } from "react";
import { useLibraries } from "../../api/libraries";
import { Switch } from "../../ui/fields";

interface LibraryAccessProps {
  /** Null means every library. */
  libraryIds: string[] | null;
  onChange: (libraryIds: string[] | null) => void;
}

export function LibraryAccess({ libraryIds, onChange }: LibraryAccessProps): ReactNode {
  const libraries = useLibraries().data ?? [];
  const selectLibraries = (isSelected: (libraryId: string) => boolean): void =>
    onChange(libraries.map(({ id }) => id).filter(isSelected));

  return (
    <>
      <Switch
        label="Every library"
        hint="Including those that you add later."
        checked={libraryIds === null}
        onChange={({ target }) => (target.checked ? onChange(null) : selectLibraries(() => true))}
      />
      {libraryIds && libraries.length > 0 && (
        <div className="card switches">
          {libraries.map((library) => (
            <Switch
              key={library.id}
              label={library.name}
              checked={libraryIds.includes(library.id)}
              onChange={({ target }) =>
                selectLibraries((id) => (id === library.id ? target.checked : libraryIds.includes(id)))
              }
            />
          ))}
        </div>
      )}
    </>
  );
}
