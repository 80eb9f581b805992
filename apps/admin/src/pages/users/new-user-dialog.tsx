import { zodResolver } from "@hookform/resolvers/zod";
import { createUserRequestSchema } from "@mantel/contract/accounts";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { sendRequest } from "../../api/client";
import { Dialog } from "../../ui/dialog";
import { Switch, TextField } from "../../ui/fields";
import { Form } from "../../ui/form";

export function NewUserDialog({ onClose }: { onClose: () => void }): ReactNode {
  const form = useForm({ resolver: zodResolver(createUserRequestSchema) });
  const { errors } = form.formState;
  return (
    <Dialog title="New user" onClose={onClose}>
      <Form
        form={form}
        submitLabel="Create user"
        onSubmit={(values) => sendRequest("POST", "/api/admin/users", values)}
        onSuccess={onClose}
      >
        <TextField
          label="Username"
          autoComplete="off"
          autoCapitalize="none"
          error={errors.username}
          {...form.register("username")}
        />
        <TextField
          label="Password"
          type="password"
          hint="At least 8 characters. They can change it in the app."
          autoComplete="new-password"
          error={errors.password}
          {...form.register("password")}
        />
        <Switch
          label="Administrator"
          hint="Can open these pages and answer requests."
          {...form.register("isAdmin")}
        />
      </Form>
    </Dialog>
  );
}
