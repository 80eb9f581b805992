import type { PluginDescription } from "@mantel/contract/plugins";
import { Download, Library, Settings2 } from "lucide-react";
import { useState, type ReactNode } from "react";
import { useQuery } from "../../api/queries";
import { Button } from "../../ui/button";
import { ErrorMessage } from "../../ui/fields";
import { Loaded } from "../../ui/loaded";
import { Page } from "../../ui/page";
import { IconTile, Status, type Tone } from "../../ui/row";
import { ConnectDialog } from "./connect-dialog";
import { ConnectedLibraries } from "./connected-libraries";
import { SettingsDialog } from "./settings-dialog";

const STATUSES: Record<PluginDescription["status"], { label: string; tone: Tone }> = {
  off: { label: "Off", tone: "neutral" },
  connected: { label: "Connected", tone: "success" },
  failing: { label: "Failing", tone: "danger" },
};

function PluginCard({ plugin }: { plugin: PluginDescription }): ReactNode {
  const [openDialog, setOpenDialog] = useState<"settings" | "connect">();
  const onClose = (): void => setOpenDialog(undefined);
  const { name, description, capabilities, status, lastError } = plugin;
  const hasCatalog = capabilities.includes("catalog");
  return (
    <li className="card panel" aria-label={name}>
      <div className="account">
        <IconTile icon={capabilities.includes("acquisition") ? Download : Library} />
        <span className="grow">
          <span className="row-title">{name}</span>
          <Status tone={STATUSES[status].tone}>{STATUSES[status].label}</Status>
        </span>
      </div>
      {lastError ? <ErrorMessage error={{ message: lastError }} /> : <p className="hint">{description}</p>}
      {capabilities.length > 0 && (
        <div className="actions">
          <Button icon={Settings2} onClick={() => setOpenDialog("settings")}>
            {status === "off" ? "Set up" : "Settings"}
          </Button>
          {hasCatalog && status !== "off" && (
            <Button onClick={() => setOpenDialog("connect")}>Connect a library</Button>
          )}
        </div>
      )}
      {openDialog === "settings" && <SettingsDialog plugin={plugin} onClose={onClose} />}
      {openDialog === "connect" && <ConnectDialog plugin={plugin} onClose={onClose} />}
    </li>
  );
}

export function PluginsPage(): ReactNode {
  const plugins = useQuery<PluginDescription[]>("/api/admin/plugins");
  return (
    <Page
      title="Plugins"
      description="Bring over another server’s libraries, or have approved requests downloaded. A plugin talks only to the address that you give it."
    >
      <ConnectedLibraries />
      <Loaded query={plugins} skeleton="cards">
        {(list) => (
          <ul className="grid">
            {list.map((plugin) => (
              <PluginCard key={plugin.id} plugin={plugin} />
            ))}
          </ul>
        )}
      </Loaded>
    </Page>
  );
}
