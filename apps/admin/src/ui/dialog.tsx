import { X } from "lucide-react";
import { useId, type ReactNode } from "react";
import { useAction } from "../api/queries";
import { Button, IconButton } from "./button";
import { ErrorMessage } from "./fields";

interface DialogProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

function openAsModal(dialog: HTMLDialogElement | null): void {
  if (!dialog || dialog.open) return;
  dialog.showModal();
  // The browser would focus Close. A field would open a phone's keyboard over the dialog.
  dialog.focus();
}

/** Open while it is mounted. A click beside it doesn't close it, so typed text isn't lost by accident. */
export function Dialog({ title, onClose, children }: DialogProps): ReactNode {
  const titleId = useId();
  return (
    <dialog
      ref={openAsModal}
      tabIndex={-1}
      aria-labelledby={titleId}
      onClose={(event) => event.target === event.currentTarget && onClose()}
    >
      <header>
        <h2 id={titleId}>{title}</h2>
        <IconButton label="Close" icon={X} onClick={onClose} />
      </header>
      {children}
    </dialog>
  );
}

interface ConfirmationProps extends DialogProps {
  actionLabel: string;
  onConfirm: () => Promise<unknown>;
}

export function Confirmation({
  actionLabel,
  onConfirm,
  children,
  ...dialogProps
}: ConfirmationProps): ReactNode {
  const action = useAction();
  async function confirmAction(): Promise<void> {
    if (await action.run(onConfirm)) dialogProps.onClose();
  }
  return (
    <Dialog {...dialogProps}>
      <div className="stack">
        <div className="stack secondary">{children}</div>
        <footer>
          <ErrorMessage error={action.error} />
          <div className="actions">
            <Button onClick={dialogProps.onClose}>Cancel</Button>
            <Button variant="danger" isPending={action.isPending} onClick={() => void confirmAction()}>
              {actionLabel}
            </Button>
          </div>
        </footer>
      </div>
    </Dialog>
  );
}
