import { zodResolver } from "@hookform/resolvers/zod";
import { setupRequestSchema, type SetupRequest } from "@mantel/contract/management";
import { ChevronRight, Plus } from "lucide-react";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useLocation } from "wouter";
import { startSession } from "../../api/client";
import { useLibraries } from "../../api/libraries";
import { Button } from "../../ui/button";
import { PasswordField, TextField, UsernameField } from "../../ui/fields";
import { bindField, Form } from "../../ui/form";
import { Loaded } from "../../ui/loaded";
import { Section } from "../../ui/page";
import { LibraryForm } from "../libraries/library-form";
import { ScanRow } from "../scans/scan-row";
import { JoinCode } from "../users/join-code";
import { CenteredPage } from "./centered-page";

export function AdministratorStep(): ReactNode {
  const [, navigate] = useLocation();
  const form = useForm({ resolver: zodResolver(setupRequestSchema) });

  async function setUpServer(values: SetupRequest): Promise<void> {
    await startSession("/api/setup", values);
    navigate("/setup/library");
  }

  return (
    <CenteredPage
      overline="Step 1 of 3"
      title="Welcome home"
      description="Name your server, and create your own account, which manages it."
    >
      <Form
        form={form}
        submitLabel="Continue"
        onSubmit={setUpServer}
        fieldsByErrorCode={{ wrong_setup_code: "code" }}
      >
        <TextField
          label="Setup code"
          hint="It’s in the terminal where you started the server, or in its log."
          placeholder="XXXX-XXXX-XXXX"
          autoComplete="off"
          autoCapitalize="characters"
          spellCheck={false}
          {...bindField(form, "code")}
        />
        <TextField
          label="Server name"
          hint="Your household sees it in the app."
          {...bindField(form, "serverName")}
        />
        <UsernameField {...bindField(form, "username")} />
        <PasswordField hint="At least 8 characters." {...bindField(form, "password")} />
      </Form>
    </CenteredPage>
  );
}

export function LibraryStep(): ReactNode {
  const [, navigate] = useLocation();
  const showNextStep = (): void => navigate("/setup/ready");
  return (
    <CenteredPage
      overline="Step 2 of 3"
      title="Add a library"
      description="Each kind of media has its own library. Mantel only reads your folders: it never renames, moves or deletes a file."
    >
      <Loaded query={useLibraries()}>
        {(libraries) => (
          <LibraryForm
            otherLibraries={libraries}
            onSuccess={showNextStep}
            secondaryAction={<Button onClick={showNextStep}>Skip</Button>}
          />
        )}
      </Loaded>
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
      description="Install the Mantel app on your phone, and sign in with the account that you just made."
    >
      <JoinCode />
      <div className="stack buttons">
        <Button icon={Plus} onClick={() => navigate("/setup/library")}>
          {libraries.length > 0 ? "Add another library" : "Add a library"}
        </Button>
        <Button variant="primary" onClick={() => navigate("/libraries")}>
          Open server management
        </Button>
      </div>
      {libraries.length > 0 && (
        <Section title="Your libraries">
          <ul className="card">
            {libraries.map((library) => (
              <ScanRow key={library.id} library={library}>
                <ChevronRight />
              </ScanRow>
            ))}
          </ul>
        </Section>
      )}
    </CenteredPage>
  );
}
