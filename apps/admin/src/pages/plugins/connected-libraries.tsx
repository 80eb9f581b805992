import type { ConnectedLibrary } from "@mantel/contract/plugins";
import { RefreshCw, Unplug } from "lucide-react";
import { useState, type ReactNode } from "react";
import { sendRequest } from "../../api/client";
import { useAction, useQuery } from "../../api/queries";
import { IconButton } from "../../ui/button";
import { Confirmation } from "../../ui/dialog";
import { formatCount, formatPaths, formatRecency } from "../../ui/format";
import { Section } from "../../ui/page";
import { Row, Status } from "../../ui/row";

const REFRESH_INTERVAL_MS = 3000;

function SyncStatus({
  error,
  syncedAt,
  matchedItemCount,
}: Pick<ConnectedLibrary, "error" | "syncedAt" | "matchedItemCount">): ReactNode {
  if (error) return <Status tone="danger">{error}</Status>;
  if (!syncedAt) return <Status tone="info">Syncs after its first scan</Status>;
  return (
    <Status tone="success">
      Synced {formatCount(matchedItemCount, "item")} · {formatRecency(syncedAt)}
    </Status>
  );
}

function ConnectedLibraryRow({ library }: { library: ConnectedLibrary }): ReactNode {
  const { libraryId, name, remotePath, localPath } = library;
  const path = `/api/admin/connected-libraries/${libraryId}`;
  const [isDisconnecting, setIsDisconnecting] = useState(false);
  const sync = useAction();
  return (
    <Row
      title={name}
      subtitle={`${formatPaths([remotePath])} → ${formatPaths([localPath])}`}
      detail={<SyncStatus {...library} error={sync.error?.message ?? library.error} />}
    >
      <IconButton
        label={`Sync ${name}`}
        icon={RefreshCw}
        disabled={sync.isPending}
        onClick={() => void sync.run(() => sendRequest("POST", `${path}/sync`))}
      />
      <IconButton label={`Disconnect ${name}`} icon={Unplug} onClick={() => setIsDisconnecting(true)} />
      {isDisconnecting && (
        <Confirmation
          title={`Disconnect ${name}?`}
          actionLabel="Disconnect"
          onClose={() => setIsDisconnecting(false)}
          onConfirm={() => sendRequest("DELETE", path)}
        >
          <p>It stays as an ordinary library, with its titles, artwork and everyone’s progress.</p>
        </Confirmation>
      )}
    </Row>
  );
}

export function ConnectedLibraries(): ReactNode {
  const { data: libraries = [] } = useQuery<ConnectedLibrary[]>("/api/admin/connected-libraries", {
    refreshInterval: REFRESH_INTERVAL_MS,
  });
  if (libraries.length === 0) return null;
  return (
    <Section title="Connected libraries">
      <ul className="card">
        {libraries.map((library) => (
          <ConnectedLibraryRow key={library.libraryId} library={library} />
        ))}
      </ul>
    </Section>
  );
}
