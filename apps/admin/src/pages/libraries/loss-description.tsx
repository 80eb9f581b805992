import type { Loss } from "@mantel/contract/management";
import type { ReactNode } from "react";
import { formatCount } from "../../ui/format";

export function LossDescription({ loss }: { loss: Loss }): ReactNode {
  const { itemCount, progressCount, editedItemCount } = loss;
  if (itemCount + progressCount + editedItemCount === 0)
    return <p>No item, progress or media file is lost.</p>;
  return (
    <>
      <p>This can’t be undone. Mantel forgets:</p>
      <ul className="bullets">
        {itemCount > 0 && <li>{formatCount(itemCount, "item")}, also in everyone’s collections</li>}
        {progressCount > 0 && (
          <li>
            {formatCount(
              progressCount,
              "saved position or watched mark",
              "saved positions and watched marks",
            )}
          </li>
        )}
        {editedItemCount > 0 && <li>Your corrections to {formatCount(editedItemCount, "item")}</li>}
      </ul>
      <p>No media file is deleted.</p>
    </>
  );
}
