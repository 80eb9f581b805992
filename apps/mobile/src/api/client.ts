import { probeAddress, type ServerIdentity } from "./address-probe";
import { AddressSelector, type AddressState } from "./address-selector";
import type { AddressList } from "./addresses";
import type { Endpoint } from "./endpoint";
import { ApiError, isConnectionError } from "./errors";
import { readReply, Transport, type Fetch, type Reply } from "./transport";

/** Talks to one saved server, at whichever of its addresses works. Any other device's answer counts as none. */
export interface ApiClient {
  /** Rejects with an `ApiError`. */
  send: <Data>(endpoint: Endpoint<Data>) => Promise<Data>;
  /** Makes a URL from a response, such as `downloadUrl`, absolute, for use at once. Rejects with an `ApiError`. */
  resolveUrl: (path: string) => Promise<string>;
  addressSelector: AddressSelector;
  /** Applies the timeouts without a timer, which Android stops in the background. */
  abortOverdueRequests: () => void;
}

export interface ApiClientOptions extends ServerIdentity {
  addresses: AddressList;
  /** Called when the server answers 401 to the current token. */
  onUnauthorized?: () => void;
  onReachability?: (isReachable: boolean) => void;
  onAddressChange?: (state: AddressState) => void;
  fetch?: Fetch;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const transport = new Transport(options.fetch);
  /** The base URL of each running request that may be sent again. */
  const repeatableRequests = new Map<AbortController, string>();
  const addressSelector = new AddressSelector(options.addresses, {
    probe: (url) => probeAddress(transport, url, options),
    timeouts: transport.timeouts,
    onChange(state) {
      for (const [controller, url] of repeatableRequests) if (url !== state.url) controller.abort();
      options.onAddressChange?.(state);
    },
  });

  /** If the address fails or is replaced meanwhile, a repeatable request goes to the next one. */
  async function fetchReply(request: Endpoint, failedUrls: string[] = []): Promise<Reply> {
    const { url } = await addressSelector.resolveAddress();
    const token = options.login?.getToken();
    const controller = new AbortController();
    const isRepeatable = request.isRepeatable ?? request.method !== "POST";
    if (isRepeatable) repeatableRequests.set(controller, url);
    try {
      const reply = await transport.exchange(url, request, token, controller);
      if (reply.serverId !== options.serverId) {
        throw new ApiError("unreachable", `${request.path} got status ${reply.status} from another server`);
      }
      if (reply.status === 401 && token === options.login?.getToken()) options.onUnauthorized?.();
      return reply;
    } catch (error) {
      if (url === addressSelector.state.url) {
        addressSelector.suspendTrust();
        const selection = addressSelector.select();
        if (addressSelector.hasAlternatives) await selection;
      }
      const triedUrls = [...failedUrls, url];
      if (!isRepeatable || triedUrls.includes(addressSelector.state.url)) throw error;
      return await fetchReply(request, triedUrls);
    } finally {
      repeatableRequests.delete(controller);
    }
  }

  function reportFailure(error: unknown): never {
    options.onReachability?.(!isConnectionError(error));
    throw error;
  }

  return {
    addressSelector,
    async send(request) {
      const reply = await fetchReply(request).catch(reportFailure);
      options.onReachability?.(true);
      return readReply(request, reply);
    },
    resolveUrl: (path) => addressSelector.resolveAddress().then(({ url }) => url + path, reportFailure),
    abortOverdueRequests: () => transport.timeouts.fireOverdue(),
  };
}
