import { type DeviceCode } from "@mantel/contract/accounts";
import { useSetAtom } from "jotai";
import { useEffect, useState } from "react";
import { pollDeviceCode, postDeviceCode } from "../../../api/accounts";
import { getErrorMessage, hasStatus } from "../../../api/errors";
import type { SavedServer } from "../../../data/saved-servers";
import { saveLoginAtom } from "../../../data/session";
import { createSignInClient } from "../../../data/sign-in-client";
import { usePlatform } from "../../../platform/context";

const POLL_INTERVAL_MS = 1_500;

/** Both are null until the server first answers. */
interface DeviceCodeState {
  code: string | null;
  errorMessage: string | null;
}

/** Gets a code, replaces it when it expires, and signs in once it is approved. It retries after any failure. */
export function useDeviceCode(server: SavedServer): DeviceCodeState {
  const { deviceName } = usePlatform();
  const saveLogin = useSetAtom(saveLoginAtom);
  const [state, setState] = useState<DeviceCodeState>({ code: null, errorMessage: null });

  useEffect(() => {
    const client = createSignInClient(server);
    let deviceCode: DeviceCode | null = null;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isStopped = false;

    async function pollLogin(): Promise<void> {
      try {
        deviceCode ??= await client.send(postDeviceCode(deviceName));
        const { code, secret } = deviceCode;
        const { login } = await client.send(pollDeviceCode(secret));
        if (isStopped) return;
        if (login) return saveLogin(server.id, login);
        setState({ code, errorMessage: null });
      } catch (error) {
        const hasExpired = deviceCode !== null && hasStatus(error, 404);
        if (hasExpired) deviceCode = null;
        setState({ code: null, errorMessage: hasExpired ? null : getErrorMessage(error) });
      }
      if (!isStopped) timer = setTimeout(() => void pollLogin(), POLL_INTERVAL_MS);
    }

    void pollLogin();
    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }, [server, deviceName, saveLogin]);

  return state;
}
