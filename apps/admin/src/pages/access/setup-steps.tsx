import { zodResolver } from "@hookform/resolvers/zod";
import { setupRequestSchema, type SetupRequest } from "@mantel/contract/management";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useLocation } from "wouter";
import { BASE_URL, sendRequest } from "../../api/client";
import { useLibraries } from "../../api/libraries";
import { Button } from "../../ui/button";
import { TextField } from "../../ui/fields";
import { Form } from "../../ui/form";
import { LibraryForm } from "../libraries/library-form";
import { LibraryRow } from "../libraries/library-row";
import { ServerAddresses } from "../server/server-addresses";
import { CenteredPage } from "./centered-page";

export function AdministratorStep(): ReactNode {
  const [, navigate] = useLocation();
  const form = useForm({ resolver: zodResolver(setupRequestSchema) });
  const { errors } = form.formState;

  async function setUpServer(values: SetupRequest): Promise<void> {
    await sendRequest("POST", "/api/setup", { ...values, baseUrl: BASE_URL });
    navigate("/setup/library");
  }

  return (
    <CenteredPage
      overline="Step 1 of 3"
      title="Welcome home."
      description="Name your server and create its administrator."
    >
      <Form form={form} submitLabel="Continue" onSubmit={setUpServer}>
        <TextField
          label="Setup code"
          hint="The server printed it in its log when it started."
          placeholder="XXXX-XXXX-XXXX"
          autoComplete="off"
          autoCapitalize="characters"
          error={errors.code}
          {...form.register("code")}
        />
        <TextField
          label="Server name"
          hint="Your household sees it in the app."
          error={errors.serverName}
          {...form.register("serverName")}
        />
        <TextField
          label="Username"
          autoComplete="username"
          autoCapitalize="none"
          error={errors.username}
          {...form.register("username")}
        />
        <TextField
          label="Password"
          type="password"
          hint="At least 8 characters."
          autoComplete="new-password"
          error={errors.password}
          {...form.register("password")}
        />
      </Form>
    </CenteredPage>
  );
}

export function FirstLibraryStep(): ReactNode {
  const [, navigate] = useLocation();
  const showNextStep = (): void => navigate("/setup/ready");
  return (
    <CenteredPage
      overline="Step 2 of 3"
      title="Add a library"
      description="Mantel only reads your folders. It never renames, moves or deletes a file."
    >
      <LibraryForm onSuccess={showNextStep} secondaryAction={<Button onClick={showNextStep}>Skip</Button>} />
    </CenteredPage>
  );
}

export function ReadyStep(): ReactNode {
  const [, navigate] = useLocation();
  const libraries = useLibraries().data ?? [];
  return (
    <CenteredPage
      overline="Step 3 of 3"
      title="You’re ready"
      description="Open the Mantel app, type this address and sign in."
    >
      <ServerAddresses />
      {libraries.length > 0 && (
        <ul className="card">
          {libraries.map((library) => (
            <LibraryRow key={library.id} library={library} href={`/libraries/${library.id}`} />
          ))}
        </ul>
      )}
      <Button variant="primary" onClick={() => navigate("/libraries")}>
        Open server management
      </Button>
    </CenteredPage>
  );
}
