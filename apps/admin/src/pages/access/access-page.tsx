import { zodResolver } from "@hookform/resolvers/zod";
import { loginRequestSchema, type ServerInfo } from "@mantel/contract/accounts";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { BASE_URL, sendRequest } from "../../api/client";
import { useQuery } from "../../api/queries";
import { TextField } from "../../ui/fields";
import { Form } from "../../ui/form";
import { Loaded } from "../../ui/page";
import { CenteredPage } from "./centered-page";
import { AdministratorStep } from "./setup-steps";

function SignIn(): ReactNode {
  const serverName = useQuery<ServerInfo>("/api/info").data?.name ?? "this server";
  const form = useForm({ resolver: zodResolver(loginRequestSchema) });
  const { errors } = form.formState;
  return (
    <CenteredPage title="Sign in" description={`Manage ${serverName} with an administrator’s account.`}>
      <Form
        form={form}
        submitLabel="Sign in"
        onSubmit={(values) =>
          sendRequest("POST", "/api/auth/management-login", { ...values, baseUrl: BASE_URL })
        }
      >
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
          autoComplete="current-password"
          error={errors.password}
          {...form.register("password")}
        />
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
