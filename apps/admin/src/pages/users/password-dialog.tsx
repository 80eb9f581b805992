import { zodResolver } from "@hookform/resolvers/zod";
import { createUserRequestSchema, type User } from "@mantel/contract/accounts";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { sendRequest } from "../../api/client";
import { Dialog } from "../../ui/dialog";
import { PasswordField } from "../../ui/fields";
import { bindField, Form } from "../../ui/form";

const formSchema = createUserRequestSchema.pick({ password: true });

export function PasswordDialog({ user, onClose }: { user: User; onClose: () => void }): ReactNode {
  const form = useForm({ resolver: zodResolver(formSchema) });
  return (
    <Dialog title="Reset password" onClose={onClose}>
      <Form
        form={form}
        submitLabel="Reset password"
        onSubmit={(values) => sendRequest("PATCH", `/api/admin/users/${user.id}`, values)}
        onSuccess={onClose}
      >
        <PasswordField
          label="New password"
          hint={`This signs ${user.username} out of the app on every device.`}
          {...bindField(form, "password")}
        />
      </Form>
    </Dialog>
  );
}
