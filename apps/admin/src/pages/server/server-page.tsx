import { zodResolver } from "@hookform/resolvers/zod";
import type { ServerInfo } from "@mantel/contract/accounts";
import { serverSettingsSchema } from "@mantel/contract/management";
import { LogOut } from "lucide-react";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { sendRequest } from "../../api/client";
import { useAction, useQuery } from "../../api/queries";
import { Button } from "../../ui/button";
import { ErrorMessage, TextField } from "../../ui/fields";
import { Form } from "../../ui/form";
import { Loaded, Page, Section } from "../../ui/page";
import { ServerAddresses } from "./server-addresses";

function NameForm({ name }: { name: string }): ReactNode {
  const form = useForm({ resolver: zodResolver(serverSettingsSchema), values: { name } });
  return (
    <Form
      form={form}
      submitLabel="Save"
      onSubmit={(values) => sendRequest("PATCH", "/api/admin/server", values)}
    >
      <TextField
        label="Server name"
        hint="Your household sees it in the app."
        error={form.formState.errors.name}
        {...form.register("name")}
      />
    </Form>
  );
}

export function ServerPage(): ReactNode {
  const signOut = useAction();
  const signOutButton = (
    <Button
      icon={LogOut}
      isPending={signOut.isPending}
      onClick={() => void signOut.run(() => sendRequest("POST", "/api/auth/logout"))}
    >
      Sign out
    </Button>
  );
  return (
    <Loaded query={useQuery<ServerInfo>("/api/info")}>
      {({ name, version }) => (
        <Page title={name} description={`Mantel ${version}`} actions={signOutButton}>
          <ErrorMessage error={signOut.error} />
          <Section title="Address to type into the app">
            <ServerAddresses />
          </Section>
          <NameForm name={name} />
        </Page>
      )}
    </Loaded>
  );
}
