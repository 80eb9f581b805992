import type { ItemKind } from "@mantel/contract/items";
import { suggestionSchema, type Suggestion } from "@mantel/contract/plugins";
import {
  mediaRequestListSchema,
  mediaRequestSchema,
  type MediaRequest,
  type NewRequest,
  type RequestUpdate,
} from "@mantel/contract/requests";
import { ANY_BODY, buildPath, type Endpoint } from "./endpoint";

const PATH = "/api/requests";
const suggestionsSchema = suggestionSchema.array();

export function getRequests(): Endpoint<MediaRequest[]> {
  return { method: "GET", path: PATH, schema: mediaRequestListSchema };
}

export function postRequest(body: NewRequest): Endpoint<MediaRequest> {
  return { method: "POST", path: PATH, body, schema: mediaRequestSchema };
}

export function patchRequest(id: string, body: RequestUpdate): Endpoint<MediaRequest> {
  return { method: "PATCH", path: `${PATH}/${id}`, body, schema: mediaRequestSchema };
}

export function deleteRequest(id: string): Endpoint {
  return { method: "DELETE", path: `${PATH}/${id}`, schema: ANY_BODY };
}

export function getSuggestions(kind: ItemKind, q: string): Endpoint<Suggestion[]> {
  const path = buildPath("/api/request-suggestions", { kind, q });
  return { method: "GET", path, schema: suggestionsSchema };
}
