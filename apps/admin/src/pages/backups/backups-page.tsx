import type { Backup } from "@mantel/contract/management";
import { Archive, Download, Plus } from "lucide-react";
import type { ReactNode } from "react";
import { BASE_URL, sendRequest } from "../../api/client";
import { useAction, useQuery } from "../../api/queries";
import { Button, IconButton } from "../../ui/button";
import { EmptyState } from "../../ui/empty-state";
import { ErrorToast } from "../../ui/error-toast";
import { formatBytes, formatDateTime } from "../../ui/format";
import { LoadedList } from "../../ui/loaded";
import { Page, Section } from "../../ui/page";
import { IconTile, Row } from "../../ui/row";

const REASON_NAMES = { daily: "Daily", manual: "Manual", migration: "Before an upgrade" };

/** The browser streams the file from a signed URL, so that a large backup is never in memory. */
async function downloadBackup({ id }: Backup): Promise<void> {
  const { url } = await sendRequest<{ url: string }>("POST", `/api/admin/backups/${id}/link`);
  Object.assign(document.createElement("a"), { href: BASE_URL + url, download: "" }).click();
}

function BackupRow({ backup }: { backup: Backup }): ReactNode {
  const download = useAction();
  return (
    <Row
      leading={<IconTile icon={Archive} />}
      title={formatDateTime(backup.createdAt)}
      subtitle={`${REASON_NAMES[backup.reason]} · ${formatBytes(backup.sizeBytes)}`}
    >
      <IconButton
        label="Download"
        icon={Download}
        disabled={download.isPending}
        onClick={() => void download.run(() => downloadBackup(backup))}
      />
      <ErrorToast error={download.error} />
    </Row>
  );
}

function RestoreInstructions(): ReactNode {
  return (
    <Section title="To restore">
      <div className="card note">
        <p className="secondary">
          Keep a downloaded copy on another disk. To use it, stop the server, point DATABASE_URL at a new,
          empty database, and run:
        </p>
        <code>npm run restore -- BACKUP.zip</code>
      </div>
    </Section>
  );
}

export function BackupsPage(): ReactNode {
  const backups = useQuery<Backup[]>("/api/admin/backups");
  const creation = useAction();
  const emptyState = (
    <EmptyState
      icon={Archive}
      title="No backups yet"
      message="The first daily backup is made within the hour."
    />
  );
  const createButton = (
    <Button
      variant="primary"
      icon={Plus}
      isPending={creation.isPending}
      onClick={() => void creation.run(() => sendRequest("POST", "/api/admin/backups"))}
    >
      Back up now
    </Button>
  );
  return (
    <Page
      title="Backups"
      description="Accounts, progress, collections, requests and corrections, saved daily and before each upgrade. Media files aren’t included."
      actions={createButton}
    >
      <ErrorToast error={creation.error} />
      <LoadedList query={backups} empty={emptyState}>
        {(backup) => <BackupRow key={backup.id} backup={backup} />}
      </LoadedList>
      {Boolean(backups.data?.length) && <RestoreInstructions />}
    </Page>
  );
}
