import { expect } from "vitest";

/** Judges a history by its traffic alone, without the rules that the app and the server implement. */
export class InvariantChecker {
  /** The device, account and order of first use of each session ID. */
  sessions = new Map();
  currentRecords = new Map();
  deliveries = [];
  conflictCount = 0;
  takeoverCount = 0;

  observeRequest({ device, account, body }) {
    if (!body?.sessionId || this.sessions.has(body.sessionId)) return;
    this.sessions.set(body.sessionId, { device, account, order: this.sessions.size });
  }

  observeDelivery({ device, account }, response) {
    const record = response.body && response.json();
    if (record?.sessionId) this.deliveries.push({ device, account, record });
  }

  listSeenRecords(device, account) {
    return this.deliveries
      .filter((delivery) => delivery.device === device && delivery.account === account)
      .map(({ record }) => record);
  }

  observeResponse({ device, account, body }, response) {
    expect([200, 204, 401, 404, 409], response.body).toContain(response.statusCode);
    const record = response.body && response.json();
    if (!record?.sessionId) return;

    const owner = this.sessions.get(record.sessionId);
    expect(owner.account.id, "a record belongs to the account that asked").toBe(account.id);
    this.checkAccountPosition(account, record);
    if (response.statusCode === 409) {
      this.conflictCount += 1;
      const isBlockedByItself =
        owner.device === device && owner.order <= this.sessions.get(body.sessionId).order;
      expect(isBlockedByItself, "a device conflicts with itself").toBe(false);
    }

    const previous = this.currentRecords.get(account);
    this.currentRecords.set(account, record);
    if (previous && previous.updatedAt !== record.updatedAt) this.checkChange(previous, record, owner);
  }

  checkChange(previous, record, { device, account }) {
    expect(record.updatedAt > previous.updatedAt, "updatedAt increases").toBe(true);
    expect(record.positionMs ?? 0, "an older position overwrote").toBeGreaterThanOrEqual(
      previous.positionMs ?? 0,
    );
    if (this.sessions.get(previous.sessionId).device === device) return;
    this.takeoverCount += 1;
    const seenVersions = this.listSeenRecords(device, account).map(({ updatedAt }) => updatedAt);
    expect(seenVersions, "a device overwrote a record that it never saw").toContain(previous.updatedAt);
  }

  /** Each account moves in steps of its own length, so a position shows whose it is. */
  checkAccountPosition(account, { positionMs }) {
    expect((positionMs ?? 0) % account.stepMs, "a position of another account").toBe(0);
  }
}
