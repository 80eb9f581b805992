import type { LibrarySummary } from "@mantel/contract/management";
import { useState, type ReactNode } from "react";
import { sendRequest } from "../../api/client";
import { Confirmation } from "../../ui/dialog";
import { Switch } from "../../ui/fields";
import { formatCount } from "../../ui/format";
import { Row } from "../../ui/row";
import { LossDescription } from "../libraries/loss-description";

interface PurgeConfirmationProps {
  libraryId: string;
  summary: LibrarySummary;
  onClose: () => void;
}

export function PurgeConfirmation({ libraryId, summary, onClose }: PurgeConfirmationProps): ReactNode {
  // A refreshed `summary` must not add a directory to those that the administrator has confirmed.
  const [{ emptyDirectories, purge, purgeWithEmptyDirectories }] = useState(summary);
  const [includesEmptyDirectories, setIncludesEmptyDirectories] = useState(false);
  const isSingular = emptyDirectories.length === 1;

  function purgeFiles(): Promise<unknown> {
    return sendRequest("DELETE", `/api/admin/libraries/${libraryId}/missing-files`, {
      emptyDirectories: includesEmptyDirectories ? emptyDirectories.map(({ path }) => path) : [],
    });
  }

  return (
    <Confirmation title="Purge missing files?" actionLabel="Purge" onClose={onClose} onConfirm={purgeFiles}>
      {emptyDirectories.length > 0 && (
        <>
          <p>
            {isSingular ? "This folder is" : "These folders are"} empty, which is also how a disk looks when
            it isn’t mounted.
          </p>
          <ul className="card">
            {emptyDirectories.map(({ path, fileCount }) => (
              <Row key={path} title={path} isPath subtitle={formatCount(fileCount, "missing file")} />
            ))}
          </ul>
          <Switch
            label={`Also purge the files of ${isSingular ? "this folder" : "these folders"}`}
            hint="Only if they are gone for good"
            checked={includesEmptyDirectories}
            onChange={(event) => setIncludesEmptyDirectories(event.target.checked)}
          />
        </>
      )}
      <LossDescription loss={includesEmptyDirectories ? purgeWithEmptyDirectories : purge} />
    </Confirmation>
  );
}
