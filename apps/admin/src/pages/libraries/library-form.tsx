import { zodResolver } from "@hookform/resolvers/zod";
import { LIBRARY_KINDS, type LibraryKind } from "@mantel/contract/libraries";
import {
  createLibraryRequestSchema,
  type CreateLibraryRequest,
  type ManagedLibrary,
} from "@mantel/contract/library-management";
import { listLibraryWarnings, type LibraryWarning } from "@mantel/contract/library-warnings";
import { Folder, FolderPlus, X } from "lucide-react";
import { useState, type ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { sendRequest } from "../../api/client";
import { Button, IconButton } from "../../ui/button";
import { Choice, ErrorMessage, TextField, WarningMessage } from "../../ui/fields";
import { bindField, Form } from "../../ui/form";
import { Row } from "../../ui/row";
import { DirectoryPicker, getParentPath } from "./directory-picker";
import { LIBRARY_KIND_DETAILS } from "./library-kinds";

const KIND_OPTIONS = LIBRARY_KINDS.map((kind) => ({ value: kind, ...LIBRARY_KIND_DETAILS[kind] }));

interface LibraryFormProps {
  /** Absent for a new library. */
  library?: ManagedLibrary;
  /** A new library starts with a kind that none of these has, and its picker beside the last one's directory. */
  otherLibraries?: ManagedLibrary[];
  onSuccess: () => void;
  secondaryAction?: ReactNode;
}

function createDefaultValues(otherLibraries: ManagedLibrary[]): CreateLibraryRequest {
  const usedKinds = otherLibraries.map(({ kind }) => kind);
  const kind = LIBRARY_KINDS.find((candidate) => !usedKinds.includes(candidate)) ?? "movies";
  return { name: LIBRARY_KIND_DETAILS[kind].label, kind, paths: [] };
}

export function LibraryForm({ library, otherLibraries = [], ...formProps }: LibraryFormProps): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const form = useForm({
    resolver: zodResolver(createLibraryRequestSchema),
    defaultValues: library ?? createDefaultValues(otherLibraries),
  });
  const kind = form.watch("kind");
  const {
    field: { value: paths, onChange: onPathsChange, ref: focusRef },
    fieldState,
  } = useController({ control: form.control, name: "paths" });
  const lastPath = paths.at(-1) ?? otherLibraries.at(-1)?.paths.at(-1);
  const warnings = listLibraryWarnings({ name: form.watch("name"), kind, paths }, otherLibraries);

  function renderWarnings(field: LibraryWarning["field"]): ReactNode {
    return warnings
      .filter((warning) => warning.field === field)
      .map(({ message }, index) => <WarningMessage key={index} message={message} />);
  }

  function changeKind(newKind: LibraryKind): void {
    if (form.getValues("name") === LIBRARY_KIND_DETAILS[kind].label)
      form.setValue("name", LIBRARY_KIND_DETAILS[newKind].label);
    form.setValue("kind", newKind);
  }

  function setPaths(newPaths: string[]): void {
    onPathsChange([...new Set(newPaths)]);
    setIsPickerOpen(false);
  }

  function saveLibrary(values: CreateLibraryRequest): Promise<unknown> {
    return library
      ? sendRequest("PATCH", `/api/admin/libraries/${library.id}`, values)
      : sendRequest("POST", "/api/admin/libraries", values);
  }

  return (
    <Form
      form={form}
      submitLabel={library ? "Save" : "Add library"}
      onSubmit={saveLibrary}
      fieldsByErrorCode={{ invalid_library_path: "paths" }}
      {...formProps}
    >
      {!library && (
        <Choice
          label="Kind"
          hint={LIBRARY_KIND_DETAILS[kind].hint}
          options={KIND_OPTIONS}
          value={kind}
          onChange={changeKind}
        />
      )}
      <div className="field">
        <TextField label="Name" {...bindField(form, "name")} />
        {renderWarnings("name")}
      </div>
      <fieldset className="field">
        <legend>Folders</legend>
        {paths.length > 0 && (
          <ul className="card">
            {paths.map((path) => (
              <Row key={path} leading={<Folder />} title={path} isPath>
                <IconButton
                  label={`Remove ${path}`}
                  icon={X}
                  onClick={() => setPaths(paths.filter((other) => other !== path))}
                />
              </Row>
            ))}
          </ul>
        )}
        {renderWarnings("paths")}
        <div>
          <Button ref={focusRef} icon={FolderPlus} onClick={() => setIsPickerOpen(true)}>
            Add folder
          </Button>
        </div>
        <ErrorMessage error={fieldState.error} />
      </fieldset>
      {isPickerOpen && (
        <DirectoryPicker
          initialPath={lastPath && getParentPath(lastPath)}
          onChoose={(path) => setPaths([...paths, path])}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Form>
  );
}
