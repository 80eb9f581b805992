import { randomUUID } from "node:crypto";
import type { MediaRequest, NewRequest, RequestUpdate } from "@mantel/contract/requests";
import { and, desc, eq, getTableColumns, type SQL } from "drizzle-orm";
import type { Account } from "../accounts/accounts";
import type { Login } from "../accounts/logins";
import { accounts } from "../accounts/schema";
import { createTitleKeys } from "../catalog/sort-keys";
import type { Database } from "../database/connection";
import { parseId } from "../database/queries";
import { createNotFoundError } from "../http/errors";
import { preloadItems } from "../progress/item-selection";
import { restartDownload } from "./acquisition/jobs";
import { acquisitions } from "./acquisition/schema";
import { fulfilRequests } from "./fulfilment";
import { requests } from "./schema";

/** An administrator sees every request, and a member only their own. */
function isRequestVisible(account: Account): SQL | undefined {
  return account.isAdmin ? undefined : eq(requests.accountId, account.id);
}

function hasRequestId(requestId: string): SQL {
  return eq(requests.id, parseId(requestId));
}

export async function listRequests(database: Database, login: Login, filter?: SQL): Promise<MediaRequest[]> {
  const rows = await database
    .select({ ...getTableColumns(requests), username: accounts.username, acquisition: acquisitions })
    .from(requests)
    .innerJoin(accounts, eq(accounts.id, requests.accountId))
    .leftJoin(acquisitions, eq(acquisitions.requestId, requests.id))
    .where(and(isRequestVisible(login.account), filter))
    .orderBy(desc(requests.createdAt), requests.id);
  const itemIds = rows.flatMap(({ itemId }) => itemId ?? []);
  const resolveItems = await preloadItems(database, login, itemIds);
  return rows.map((row) => {
    const [item = null] = resolveItems(row.itemId === null ? [] : [row.itemId]);
    return {
      ...row,
      createdAt: row.createdAt.toISOString(),
      itemId: item?.id ?? null,
      item,
      releaseDate: row.releaseDate ?? row.acquisition?.releaseDate ?? null,
      acquisition: row.status === "approved" ? row.acquisition : null,
    };
  });
}

export async function getRequest(database: Database, login: Login, requestId: string): Promise<MediaRequest> {
  const [request] = await listRequests(database, login, hasRequestId(requestId));
  if (!request) throw createNotFoundError("request");
  return request;
}

export async function createRequest(
  database: Database,
  login: Login,
  { title, kind, note, suggestion }: NewRequest,
): Promise<MediaRequest> {
  const { searchTitle } = createTitleKeys({ title });
  const requestId = randomUUID();
  await database.transaction(async (transaction) => {
    await transaction
      .insert(requests)
      .values({ id: requestId, accountId: login.account.id, title, searchTitle, kind, note: note || null });
    if (suggestion) await transaction.insert(acquisitions).values({ requestId, ...suggestion });
  });
  return getRequest(database, login, requestId);
}

/** The caller checks that `login` is an administrator's. */
export async function updateRequest(
  database: Database,
  login: Login,
  requestId: string,
  { status, releaseDate }: RequestUpdate,
): Promise<MediaRequest> {
  if (status !== undefined || releaseDate !== undefined) {
    const itemId = status === undefined || status === "available" ? undefined : null;
    await database.update(requests).set({ status, releaseDate, itemId }).where(hasRequestId(requestId));
    await fulfilRequests(database);
    if (status === "approved") await restartDownload(database, parseId(requestId));
  }
  return getRequest(database, login, requestId);
}

export async function deleteRequest(database: Database, account: Account, requestId: string): Promise<void> {
  const deletedRows = await database
    .delete(requests)
    .where(and(hasRequestId(requestId), isRequestVisible(account)))
    .returning({ id: requests.id });
  if (deletedRows.length === 0) throw createNotFoundError("request");
}
