import type { MediaRequest, NewRequest, RequestUpdate } from "@mantel/contract/requests";
import { hasStatus } from "../api/errors";
import { deleteRequest, getRequests, patchRequest, postRequest } from "../api/requests";
import { useAccount } from "./account-provider";
import { useQuery, type Query } from "./use-query";

export function useRequests(): Query<MediaRequest[]> {
  return useQuery(getRequests());
}

/** `useRequests`, refreshed while the screen has focus and a download may be advancing. */
export function useLiveRequests(): Query<MediaRequest[]> {
  return useQuery(getRequests(), {
    shouldPoll: (requests) => requests.some(({ status }) => status === "approved"),
  });
}

/** Each needs the server, and rejects with an `ApiError`. */
interface RequestActions {
  createRequest: (request: NewRequest) => Promise<void>;
  updateRequest: (requestId: string, update: RequestUpdate) => Promise<void>;
  withdrawRequest: (requestId: string) => Promise<void>;
}

export function useRequestActions(): RequestActions {
  const { client, responses, invalidateQueries } = useAccount();

  function updateList(update: (requests: MediaRequest[]) => MediaRequest[]): void {
    responses.update(getRequests(), (requests) => requests && update(requests));
    invalidateQueries();
  }

  return {
    async createRequest(body) {
      const created = await client.send(postRequest(body));
      updateList((requests) => [created, ...requests.filter(({ id }) => id !== created.id)]);
    },
    async updateRequest(requestId, body) {
      const updated = await client.send(patchRequest(requestId, body));
      updateList((requests) => requests.map((other) => (other.id === requestId ? updated : other)));
    },
    async withdrawRequest(requestId) {
      await client.send(deleteRequest(requestId)).catch((error: unknown) => {
        if (!hasStatus(error, 404)) throw error;
      });
      updateList((requests) => requests.filter(({ id }) => id !== requestId));
    },
  };
}
