import { zodResolver } from "@hookform/resolvers/zod";
import {
  connectLibraryRequestSchema,
  type PluginDescription,
  type RemoteLibrary,
} from "@mantel/contract/plugins";
import { ChevronRight, FolderSearch } from "lucide-react";
import { useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import { sendRequest } from "../../api/client";
import { useQuery } from "../../api/queries";
import { Button } from "../../ui/button";
import { Dialog } from "../../ui/dialog";
import { TextField } from "../../ui/fields";
import { bindField, Form } from "../../ui/form";
import { formatPaths } from "../../ui/format";
import { LoadedList } from "../../ui/loaded";
import { EmptyRow, IconTile, Row } from "../../ui/row";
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

  function chooseDirectory(path: string): void {
    form.setValue("localPath", path, { shouldValidate: true });
    setIsPickerOpen(false);
  }

  return (
    <Form
      form={form}
      submitLabel="Connect"
      onSubmit={(values) => sendRequest("POST", "/api/admin/connected-libraries", values)}
      onSuccess={onClose}
      fieldsByErrorCode={{ wrong_path_mapping: "localPath" }}
    >
      <TextField label="Name" {...bindField(form, "name")} />
      <TextField
        label={`Folder in ${plugin.name}`}
        hint={`It must contain ${library.paths.join(" and ")}.`}
        autoCapitalize="none"
        {...bindField(form, "remotePath")}
      />
      <TextField
        label="The same folder on this server"
        hint="Mantel plays the files from there."
        autoCapitalize="none"
        {...bindField(form, "localPath")}
      />
      <div>
        <Button icon={FolderSearch} onClick={() => setIsPickerOpen(true)}>
          Browse
        </Button>
      </div>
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
        <LoadedList
          query={libraries}
          empty={<EmptyRow>{plugin.name} has no library that Mantel can connect.</EmptyRow>}
        >
          {(library) => (
            <Row
              key={library.id}
              leading={<IconTile icon={LIBRARY_KIND_DETAILS[library.kind].icon} />}
              title={library.name}
              onClick={() => setChosenLibrary(library)}
              subtitle={formatPaths(library.paths)}
            >
              <ChevronRight />
            </Row>
          )}
        </LoadedList>
      )}
    </Dialog>
  );
}
