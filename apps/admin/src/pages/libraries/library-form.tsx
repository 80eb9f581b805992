import { zodResolver } from "@hookform/resolvers/zod";
import { LIBRARY_KINDS, type LibraryKind } from "@mantel/contract/libraries";
import {
  createLibraryRequestSchema,
  type CreateLibraryRequest,
  type ManagedLibrary,
} from "@mantel/contract/library-management";
import { Folder, FolderPlus, X } from "lucide-react";
import { useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import { sendRequest } from "../../api/client";
import { Button, IconButton } from "../../ui/button";
import { Choice, ErrorMessage, TextField } from "../../ui/fields";
import { Form } from "../../ui/form";
import { Row } from "../../ui/row";
import { DirectoryPicker } from "./directory-picker";
import { LIBRARY_KIND_DETAILS } from "./library-kinds";

const KIND_OPTIONS = LIBRARY_KINDS.map((kind) => ({ value: kind, ...LIBRARY_KIND_DETAILS[kind] }));

interface LibraryFormProps {
  /** Absent for a new library. */
  library?: ManagedLibrary;
  onSuccess: () => void;
  secondaryAction?: ReactNode;
}

export function LibraryForm({ library, ...formProps }: LibraryFormProps): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const form = useForm({
    resolver: zodResolver(createLibraryRequestSchema),
    defaultValues: library ?? { name: "Movies", kind: "movies", paths: [] },
  });
  const { errors, isSubmitted } = form.formState;
  const [kind, paths] = form.watch(["kind", "paths"]);

  function changeKind(newKind: LibraryKind): void {
    if (form.getValues("name") === LIBRARY_KIND_DETAILS[kind].label)
      form.setValue("name", LIBRARY_KIND_DETAILS[newKind].label);
    form.setValue("kind", newKind);
  }

  function setPaths(newPaths: string[]): void {
    form.setValue("paths", [...new Set(newPaths)], { shouldValidate: isSubmitted });
    setIsPickerOpen(false);
  }

  function saveLibrary(values: CreateLibraryRequest): Promise<unknown> {
    return library
      ? sendRequest("PATCH", `/api/admin/libraries/${library.id}`, values)
      : sendRequest("POST", "/api/admin/libraries", values);
  }

  return (
    <Form form={form} submitLabel={library ? "Save" : "Add library"} onSubmit={saveLibrary} {...formProps}>
      {!library && <Choice label="Kind" options={KIND_OPTIONS} value={kind} onChange={changeKind} />}
      <TextField label="Name" error={errors.name} {...form.register("name")} />
      <fieldset className="field">
        <legend>Folders</legend>
        {paths.length > 0 && (
          <ul className="card">
            {paths.map((path) => (
              <Row key={path} leading={<Folder />} title={path}>
                <IconButton
                  label={`Remove ${path}`}
                  icon={X}
                  onClick={() => setPaths(paths.filter((other) => other !== path))}
                />
              </Row>
            ))}
          </ul>
        )}
        <div>
          <Button icon={FolderPlus} onClick={() => setIsPickerOpen(true)}>
            Add folder
          </Button>
        </div>
        <ErrorMessage error={errors.paths} />
      </fieldset>
      {isPickerOpen && (
        <DirectoryPicker
          onChoose={(path) => setPaths([...paths, path])}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Form>
  );
}
