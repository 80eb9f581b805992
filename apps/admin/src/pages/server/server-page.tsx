import { zodResolver } from "@hookform/resolvers/zod";
import type { ServerInfo } from "@mantel/contract/accounts";
import { serverSettingsSchema } from "@mantel/contract/management";
import { LogOut } from "lucide-react";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { sendRequest } from "../../api/client";
import { useAction, useQuery } from "../../api/queries";
import { Button } from "../../ui/button";
import { ErrorToast } from "../../ui/error-toast";
import { TextField } from "../../ui/fields";
import { bindField, Form } from "../../ui/form";
import { Loaded } from "../../ui/loaded";
import { Page, Section } from "../../ui/page";
import { FfmpegProblems } from "./ffmpeg-problems";
import { ServerAddresses } from "./server-addresses";

function NameForm({ name }: { name: string }): ReactNode {
  const form = useForm({ resolver: zodResolver(serverSettingsSchema), values: { name } });
  return (
    <Form
      form={form}
      submitLabel="Save"
      onSubmit={(values) => sendRequest("PATCH", "/api/admin/server", values)}
    >
      <TextField label="Server name" hint="Your household sees it in the app." {...bindField(form, "name")} />
    </Form>
  );
}

export function ServerPage(): ReactNode {
  const info = useQuery<ServerInfo>("/api/info");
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
    <Page title="Server" description={`Mantel ${info.data?.version ?? ""}`} actions={signOutButton}>
      <ErrorToast error={signOut.error} />
      <FfmpegProblems />
      <Section title="Address to type into the app">
        <ServerAddresses />
      </Section>
      <Section title="Settings">
        <Loaded query={info} skeleton="line">
          {({ name }) => <NameForm name={name} />}
        </Loaded>
      </Section>
    </Page>
  );
}
