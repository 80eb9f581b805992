import { zodResolver } from "@hookform/resolvers/zod";
import { loginRequestSchema, type ServerInfo } from "@mantel/contract/accounts";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { startSession } from "../../api/client";
import { useQuery } from "../../api/queries";
import { PasswordField, UsernameField } from "../../ui/fields";
import { bindField, Form } from "../../ui/form";
import { Loaded } from "../../ui/loaded";
import { CenteredPage } from "./centered-page";
import { AdministratorStep } from "./setup-steps";

function SignIn(): ReactNode {
  const serverName = useQuery<ServerInfo>("/api/info").data?.name ?? "this server";
  const form = useForm({ resolver: zodResolver(loginRequestSchema) });
  return (
    <CenteredPage title="Sign in" description={`Manage ${serverName} with an administrator’s account.`}>
      <Form
        form={form}
        submitLabel="Sign in"
        fieldsByErrorCode={{ wrong_credentials: "password" }}
        onSubmit={(values) => startSession("/api/auth/management-login", values)}
      >
        <UsernameField {...bindField(form, "username")} />
        <PasswordField autoComplete="current-password" {...bindField(form, "password")} />
      </Form>
    </CenteredPage>
  );
}

/** What a visitor without a session sees. */
export function AccessPage(): ReactNode {
  const setup = useQuery<{ isRequired: boolean }>("/api/setup");
  return (
    <Loaded query={setup}>{({ isRequired }) => (isRequired ? <AdministratorStep /> : <SignIn />)}</Loaded>
  );
}
