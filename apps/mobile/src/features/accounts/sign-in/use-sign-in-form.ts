import { zodResolver } from "@hookform/resolvers/zod";
import { loginRequestSchema, type LoginRequest } from "@mantel/contract/accounts";
import { useSetAtom } from "jotai";
import { useForm, type UseFormReturn } from "react-hook-form";
import { postLogin } from "../../../api/accounts";
import { getErrorMessage, hasStatus } from "../../../api/errors";
import type { SavedServer } from "../../../data/saved-servers";
import { saveLoginAtom } from "../../../data/session";
import { createSignInClient } from "../../../data/sign-in-client";
import { usePlatform } from "../../../platform/context";

const MAXIMUM_DEVICE_NAME_LENGTH = 100;

interface SignInForm {
  form: UseFormReturn<LoginRequest>;
  submit: () => void;
}

/** A successful sign-in activates the account, upon which the root stack leaves this screen. */
export function useSignInForm(server: SavedServer, username: string): SignInForm {
  const { deviceName, haptics } = usePlatform();
  const saveLogin = useSetAtom(saveLoginAtom);
  const form = useForm<LoginRequest>({
    resolver: zodResolver(loginRequestSchema),
    defaultValues: { username, password: "" },
  });

  async function signIn(credentials: LoginRequest): Promise<void> {
    const client = createSignInClient(server);
    const body = { ...credentials, deviceName: deviceName.slice(0, MAXIMUM_DEVICE_NAME_LENGTH) };
    try {
      const login = await client.send(postLogin(body));
      saveLogin(server.id, login);
    } catch (error) {
      haptics.signalError();
      if (hasStatus(error, 401)) form.setError("password", { message: "Wrong username or password" });
      else form.setError("root", { message: getErrorMessage(error) });
    }
  }

  return { form, submit: () => void form.handleSubmit(signIn)() };
}
