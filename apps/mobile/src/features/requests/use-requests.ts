import {
  mediaRequestListSchema,
  mediaRequestSchema,
  type MediaRequest,
  type NewRequest,
  type RequestUpdate,
} from "@mantel/contract/requests";
import { useSWRConfig } from "swr";
import { z } from "zod";
import { hasStatus } from "../../api/errors";
import { useQuery, type Query } from "../../api/query";
import { useConnection } from "../../api/session";
import { usePolling } from "../../api/use-polling";

const REQUESTS_PATH = "/api/requests";

export function useRequests(): Query<MediaRequest[]> {
  return useQuery(REQUESTS_PATH, mediaRequestListSchema);
}

/** `useRequests`, refreshed while the screen has focus and a download may be advancing. */
export function useLiveRequests(): Query<MediaRequest[]> {
  const query = useRequests();
  usePolling(query.refresh, query.data?.some(({ status }) => status === "approved") ?? false);
  return query;
}

/** Each needs the server, and rejects with an `ApiError`. */
interface RequestActions {
  createRequest: (request: NewRequest) => Promise<void>;
  updateRequest: (requestId: string, update: RequestUpdate) => Promise<void>;
  withdrawRequest: (requestId: string) => Promise<void>;
}

export function useRequestActions(): RequestActions {
  const { client, key } = useConnection();
  const { mutate } = useSWRConfig();

  function updateList(update: (requests: MediaRequest[]) => MediaRequest[]): void {
    void mutate<MediaRequest[]>([key, REQUESTS_PATH], (requests) => requests && update(requests));
  }

  return {
    async createRequest(body) {
      const created = await client.send({ method: "POST", path: REQUESTS_PATH, body }, mediaRequestSchema);
      updateList((requests) => [created, ...requests.filter(({ id }) => id !== created.id)]);
    },
    async updateRequest(requestId, body) {
      const path = `${REQUESTS_PATH}/${requestId}`;
      const updated = await client.send({ method: "PATCH", path, body }, mediaRequestSchema);
      updateList((requests) => requests.map((request) => (request.id === requestId ? updated : request)));
    },
    async withdrawRequest(requestId) {
      try {
        await client.send({ method: "DELETE", path: `${REQUESTS_PATH}/${requestId}` }, z.unknown());
      } catch (error) {
        if (!hasStatus(error, 404)) throw error;
      }
      updateList((requests) => requests.filter(({ id }) => id !== requestId));
    },
  };
}
