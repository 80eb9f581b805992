import { deviceCodeSchema, deviceCodeStatusSchema, type DeviceCode } from "@mantel/contract/accounts";
import { useSetAtom } from "jotai";
import { useEffect, useState } from "react";
import { createApiClient } from "../../api/client";
import { getErrorMessage, hasStatus } from "../../api/errors";
import type { SavedServer } from "../../api/saved-servers";
import { saveLoginAtom } from "../../api/session";
import { usePlatform } from "../../platform/context";

const POLL_INTERVAL_MS = 1_500;

/** Both are null until the server first answers. */
interface DeviceCodeState {
  code: string | null;
  errorMessage: string | null;
}

/** Gets a code, replaces it when it expires, and signs in once it is approved. It retries after any failure. */
export function useDeviceCode({ id: serverId, baseUrl }: SavedServer): DeviceCodeState {
  const { deviceName } = usePlatform();
  const saveLogin = useSetAtom(saveLoginAtom);
  const [state, setState] = useState<DeviceCodeState>({ code: null, errorMessage: null });

  useEffect(() => {
    const client = createApiClient({ getBaseUrl: () => baseUrl });
    const path = "/api/auth/device-codes";
    let deviceCode: DeviceCode | null = null;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isStopped = false;

    async function pollLogin(): Promise<void> {
      try {
        deviceCode ??= await client.send({ method: "POST", path, body: { deviceName } }, deviceCodeSchema);
        const { code, secret } = deviceCode;
        const { login } = await client.send(
          { method: "POST", path: `${path}/poll`, body: { secret } },
          deviceCodeStatusSchema,
        );
        if (isStopped) return;
        if (login) return saveLogin(serverId, login);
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
  }, [serverId, baseUrl, deviceName, saveLogin]);

  return state;
}
