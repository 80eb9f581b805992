import type { ManagedUser } from "@mantel/contract/management";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { sendRequest } from "../../api/client";
import { useLibraries } from "../../api/libraries";
import { Dialog } from "../../ui/dialog";
import { Switch } from "../../ui/fields";
import { Form } from "../../ui/form";

type Access = Pick<ManagedUser, "isAdmin" | "libraryIds">;

export function AccessDialog({ user, onClose }: { user: ManagedUser; onClose: () => void }): ReactNode {
  const libraries = useLibraries().data ?? [];
  const form = useForm<Access>({ defaultValues: { isAdmin: user.isAdmin, libraryIds: user.libraryIds } });
  const { isAdmin, libraryIds } = form.watch();

  const selectLibraries = (isSelected: (libraryId: string) => boolean): void =>
    form.setValue("libraryIds", libraries.map(({ id }) => id).filter(isSelected));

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
          <Switch
            label="Every library"
            hint="Including those that you add later."
            checked={libraryIds === null}
            onChange={({ target }) =>
              target.checked ? form.setValue("libraryIds", null) : selectLibraries(() => true)
            }
          />
        )}
        {!isAdmin && libraryIds && libraries.length > 0 && (
          <div className="card switches">
            {libraries.map((library) => (
              <Switch
                key={library.id}
                label={library.name}
                checked={libraryIds.includes(library.id)}
                onChange={({ target }) =>
                  selectLibraries((id) => (id === library.id ? target.checked : libraryIds.includes(id)))
                }
              />
            ))}
          </div>
        )}
      </Form>
    </Dialog>
  );
}
