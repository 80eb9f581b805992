import type { ManagedUser } from "@mantel/contract/management";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { sendRequest } from "../../api/client";
import { Dialog } from "../../ui/dialog";
import { Switch } from "../../ui/fields";
import { Form } from "../../ui/form";
import { LibraryAccess } from "./library-access";

type Access = Pick<ManagedUser, "isAdmin" | "libraryIds">;

export function AccessDialog({ user, onClose }: { user: ManagedUser; onClose: () => void }): ReactNode {
  const form = useForm<Access>({ defaultValues: { isAdmin: user.isAdmin, libraryIds: user.libraryIds } });
  const { isAdmin, libraryIds } = form.watch();

  return (
    <Dialog title={`Access for ${user.username}`} onClose={onClose}>
      <Form
        form={form}
        submitLabel="Save"
        onSubmit={(access) => sendRequest("PATCH", `/api/admin/users/${user.id}`, access)}
        onSuccess={onClose}
      >
        <Switch
          label="Administrator"
          hint="Can open these pages, and sees every library."
          {...form.register("isAdmin")}
        />
        {!isAdmin && (
          <LibraryAccess libraryIds={libraryIds} onChange={(ids) => form.setValue("libraryIds", ids)} />
        )}
      </Form>
    </Dialog>
  );
}
