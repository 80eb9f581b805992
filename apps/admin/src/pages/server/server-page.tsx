import { zodResolver } from "@hookform/resolvers/zod";
import type { ServerInfo } from "@mantel/contract/accounts";
import type { ServerAddresses as Addresses } from "@mantel/contract/addresses";
import { serverSettingsSchema, type ServerSettings } from "@mantel/contract/management";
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

function SettingsForm({ name, publicUrl }: ServerSettings): ReactNode {
  const form = useForm({ resolver: zodResolver(serverSettingsSchema), values: { name, publicUrl } });
  return (
    <Form
      form={form}
      submitLabel="Save"
      onSubmit={(values) => sendRequest("PATCH", "/api/admin/server", values)}
    >
      <TextField label="Server name" hint="Your household sees it in the app." {...bindField(form, "name")} />
      <TextField
        label="Public address"
        hint={
          publicUrl?.startsWith("http:")
            ? "This address isn’t encrypted. Use it only inside a VPN."
            : "Where your reverse proxy serves Mantel. Signed-in apps learn it, and use it away from home."
        }
        placeholder="https://home.example.org"
        inputMode="url"
        autoCapitalize="none"
        spellCheck={false}
        {...bindField(form, "publicUrl")}
      />
    </Form>
  );
}

export function ServerPage(): ReactNode {
  const info = useQuery<ServerInfo>("/api/info");
  const addresses = useQuery<Addresses>("/api/addresses");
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
          {({ name }) => (
            <Loaded query={addresses} skeleton="line">
              {({ publicUrl }) => <SettingsForm name={name} publicUrl={publicUrl} />}
            </Loaded>
          )}
        </Loaded>
      </Section>
    </Page>
  );
}
