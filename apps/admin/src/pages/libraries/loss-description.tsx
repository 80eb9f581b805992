import type { Loss } from "@mantel/contract/management";
import type { ReactNode } from "react";
import { formatCount } from "../../ui/format";

export function LossDescription({ loss }: { loss: Loss }): ReactNode {
  return (
    <>
      <p>This can’t be undone. Mantel forgets:</p>
      <ul className="bullets">
        <li>{formatCount(loss.itemCount, "item")}, which also leave everyone’s collections</li>
        <li>
          {formatCount(
            loss.progressCount,
            "saved position or watched mark",
            "saved positions and watched marks",
          )}
        </li>
        <li>Your corrections to {formatCount(loss.editedItemCount, "item")}</li>
      </ul>
      <p>No media file is deleted.</p>
    </>
  );
}
