import { zodResolver } from "@hookform/resolvers/zod";
import { createUserRequestSchema } from "@mantel/contract/accounts";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { sendRequest } from "../../api/client";
import { Dialog } from "../../ui/dialog";
import { PasswordField, Switch, UsernameField } from "../../ui/fields";
import { bindField, Form } from "../../ui/form";
import { LibraryAccess } from "./library-access";

export function NewUserDialog({ onClose }: { onClose: () => void }): ReactNode {
  const form = useForm({
    resolver: zodResolver(createUserRequestSchema),
    defaultValues: { libraryIds: null },
  });
  const { isAdmin, libraryIds = null } = form.watch();
  return (
    <Dialog title="New user" onClose={onClose}>
      <Form
        form={form}
        submitLabel="Create user"
        onSubmit={(values) => sendRequest("POST", "/api/admin/users", values)}
        onSuccess={onClose}
        fieldsByErrorCode={{ username_taken: "username" }}
      >
        <UsernameField autoComplete="off" {...bindField(form, "username")} />
        <PasswordField
          hint="At least 8 characters. They can change it in the app."
          {...bindField(form, "password")}
        />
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
