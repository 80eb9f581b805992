import { homeSchema } from "@mantel/contract/home";
import {
  genreQuerySchema,
  itemDetailSchema,
  itemGroupPageSchema,
  itemGroupQuerySchema,
  itemPageSchema,
  itemQuerySchema,
  searchQuerySchema,
  searchResultsSchema,
} from "@mantel/contract/items";
import { librarySchema } from "@mantel/contract/libraries";
import { trackListSchema, trackQuerySchema } from "@mantel/contract/tracks";
import { z } from "zod";
import { listVisibleLibraries } from "../catalog/viewer-policy";
import type { ServerContext } from "../context";
import { idParamsSchema, type App } from "../http/app";
import { listGenres, listItemGroups } from "./facets";
import { getHome } from "./home";
import { getItemDetail } from "./item-detail";
import { listItems } from "./item-list";
import { searchAllKinds } from "./search";
import { listTracks } from "./tracks";

export function registerBrowseRoutes(app: App, { database }: ServerContext): void {
  const config = { access: "member" } as const;

  app.get("/api/libraries", { config, schema: { response: { 200: z.array(librarySchema) } } }, (request) =>
    listVisibleLibraries(database, request.login.account),
  );

  app.get("/api/home", { config, schema: { response: { 200: homeSchema } } }, (request) =>
    getHome(database, request.login),
  );

  app.get(
    "/api/items",
    { config, schema: { querystring: itemQuerySchema, response: { 200: itemPageSchema } } },
    (request) => listItems(database, request.login, request.query),
  );

  app.get(
    "/api/items/:id",
    { config, schema: { params: idParamsSchema, response: { 200: itemDetailSchema } } },
    (request) => getItemDetail(database, request.login, request.params.id),
  );

  app.get(
    "/api/tracks",
    { config, schema: { querystring: trackQuerySchema, response: { 200: trackListSchema } } },
    (request) => listTracks(database, request.login, request.query),
  );

  app.get(
    "/api/genres",
    { config, schema: { querystring: genreQuerySchema, response: { 200: z.array(z.string()) } } },
    (request) => listGenres(database, request.login.account, request.query),
  );

  app.get(
    "/api/item-groups",
    { config, schema: { querystring: itemGroupQuerySchema, response: { 200: itemGroupPageSchema } } },
    (request) => listItemGroups(database, request.login, request.query),
  );

  app.get(
    "/api/search",
    { config, schema: { querystring: searchQuerySchema, response: { 200: searchResultsSchema } } },
    (request) => searchAllKinds(database, request.login, request.query.q),
  );
}
