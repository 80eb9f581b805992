import { zodResolver } from "@hookform/resolvers/zod";
import {
  connectLibraryRequestSchema,
  type PluginDescription,
  type RemoteLibrary,
} from "@mantel/contract/plugins";
import { FolderSearch } from "lucide-react";
import { useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import { sendRequest } from "../../api/client";
import { useQuery } from "../../api/queries";
import { Button } from "../../ui/button";
import { Dialog } from "../../ui/dialog";
import { TextField } from "../../ui/fields";
import { Form } from "../../ui/form";
import { formatPaths } from "../../ui/format";
import { Loaded } from "../../ui/page";
import { IconTile, Row } from "../../ui/row";
import { DirectoryPicker } from "../libraries/directory-picker";
import { LIBRARY_KIND_DETAILS } from "../libraries/library-kinds";

interface ConnectDialogProps {
  plugin: PluginDescription;
  onClose: () => void;
}

function MappingForm({
  plugin,
  library,
  onClose,
}: ConnectDialogProps & { library: RemoteLibrary }): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [rootPath = ""] = library.paths;
  const form = useForm({
    resolver: zodResolver(connectLibraryRequestSchema),
    defaultValues: {
      pluginId: plugin.id,
      remoteLibraryId: library.id,
      name: library.name,
      remotePath: rootPath,
      localPath: rootPath,
    },
  });
  const { errors } = form.formState;

  function chooseDirectory(path: string): void {
    form.setValue("localPath", path);
    setIsPickerOpen(false);
  }

  return (
    <Form
      form={form}
      submitLabel="Connect"
      onSubmit={(values) => sendRequest("POST", "/api/admin/connected-libraries", values)}
      onSuccess={onClose}
      secondaryAction={
        <Button icon={FolderSearch} onClick={() => setIsPickerOpen(true)}>
          Browse
        </Button>
      }
    >
      <TextField label="Name" error={errors.name} {...form.register("name")} />
      <TextField
        label={`Folder in ${plugin.name}`}
        hint={`It must contain ${library.paths.join(" and ")}.`}
        autoCapitalize="none"
        error={errors.remotePath}
        {...form.register("remotePath")}
      />
      <TextField
        label="The same folder on this server"
        hint="Mantel plays the files from there."
        autoCapitalize="none"
        error={errors.localPath}
        {...form.register("localPath")}
      />
      {isPickerOpen && <DirectoryPicker onChoose={chooseDirectory} onClose={() => setIsPickerOpen(false)} />}
    </Form>
  );
}

export function ConnectDialog({ plugin, onClose }: ConnectDialogProps): ReactNode {
  const libraries = useQuery<RemoteLibrary[]>(`/api/admin/plugins/${plugin.id}/libraries`);
  const [chosenLibrary, setChosenLibrary] = useState<RemoteLibrary>();
  return (
    <Dialog
      title={chosenLibrary ? `Connect ${chosenLibrary.name}` : `Libraries in ${plugin.name}`}
      onClose={onClose}
    >
      {chosenLibrary ? (
        <MappingForm plugin={plugin} library={chosenLibrary} onClose={onClose} />
      ) : (
        <Loaded query={libraries}>
          {(list) => (
            <ul className="card">
              {list.map((library) => (
                <Row
                  key={library.id}
                  leading={<IconTile icon={LIBRARY_KIND_DETAILS[library.kind].icon} />}
                  title={
                    <button type="button" className="row-link" onClick={() => setChosenLibrary(library)}>
                      {library.name}
                    </button>
                  }
                  subtitle={formatPaths(library.paths)}
                />
              ))}
              {list.length === 0 && (
                <li className="row hint">{plugin.name} has no library that Mantel can connect.</li>
              )}
            </ul>
          )}
        </Loaded>
      )}
    </Dialog>
  );
}
