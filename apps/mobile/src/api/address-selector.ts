import type { ProbeFailure } from "./address-probe";
import { isEncrypted, type AddressList, type ServerAddress } from "./addresses";
import { ApiError } from "./errors";
import type { Timeouts } from "./timeouts";

const PROOF_LIFETIME_MS = 60_000;
/** Early enough that no request waits for the renewal. */
const PROOF_RENEWAL_AGE_MS = 50_000;
/** How long the address in use may take to answer before one that isn't better replaces it. */
const GRACE_PERIOD_MS = 1_000;

export interface AddressState extends ServerAddress {
  /**
   * `trusted`: it has HTTPS, or has proved itself.
   * `unconfirmed`: it is being checked, or is silent on an unchanged network. What is loaded may stay; nothing new goes to it.
   * `untrusted`: it has never proved itself, or may now belong to another device.
   */
  trust: "trusted" | "unconfirmed" | "untrusted";
  /** The last check ended with the `unknownLogin` failure. */
  isLoginUnknown: boolean;
}

interface SelectorDependencies {
  probe: (url: string) => Promise<ProbeFailure | null>;
  timeouts: Timeouts;
  onChange: (state: AddressState) => void;
}

function createUnprovedState(address: ServerAddress): AddressState {
  return { ...address, trust: isEncrypted(address.url) ? "trusted" : "untrusted", isLoginUnknown: false };
}

/** Chooses which of a server's addresses to use. See docs/addresses.md for the rules. */
export class AddressSelector {
  state: AddressState;
  private checkedAtMs = -Infinity;
  private hasNetworkChanged = false;
  /** Identifies the latest check. An earlier one's answers may come from another network, and are ignored. */
  private checkCount = 0;
  /** Pending until the latest check has found an address or has failed. */
  private selection: { result: Promise<ApiError | null>; resolve: (error: ApiError | null) => void } | null =
    null;

  constructor(
    private addresses: AddressList,
    private readonly dependencies: SelectorDependencies,
  ) {
    this.state = createUnprovedState(addresses[0]);
  }

  get hasAlternatives(): boolean {
    return this.addresses.length > 1;
  }

  /** Resolves with an address that may receive secrets, or rejects with an `ApiError`. */
  async resolveAddress(): Promise<ServerAddress> {
    // The event that caused this call, such as foregrounding, may have a later listener that calls `invalidate`.
    await Promise.resolve();
    while (!this.isUsable()) {
      const error = await this.select();
      if (error && !this.isUsable()) throw error;
    }
    return this.state;
  }

  /** Joins the running check, or starts one. Resolves with null when it found an address. */
  select(): Promise<ApiError | null> {
    if (this.selection) return this.selection.result;
    let resolve: (error: ApiError | null) => void = () => {};
    const result = new Promise<ApiError | null>((resolveResult) => (resolve = resolveResult));
    this.selection = { result, resolve };
    void this.checkAddresses();
    return result;
  }

  /** Renews a proof that is about to expire, and looks for a better address meanwhile. */
  refresh(): void {
    if (this.getAgeMs() > PROOF_RENEWAL_AGE_MS) void this.select();
  }

  /** Discards the proof and the answers that are under way, as the device may be on another network. */
  invalidate(): void {
    this.hasNetworkChanged = true;
    this.suspendTrust();
    this.checkCount += 1;
    if (this.selection) void this.checkAddresses();
  }

  /** After a request to the address got no answer from the server. */
  suspendTrust(): void {
    this.checkedAtMs = -Infinity;
    if (!isEncrypted(this.state.url) && this.state.trust === "trusted")
      this.updateState({ trust: "unconfirmed" });
  }

  setAddresses(addresses: AddressList): void {
    if (JSON.stringify(addresses) === JSON.stringify(this.addresses)) return;
    this.addresses = addresses;
    this.updateState(
      addresses.find(({ url }) => url === this.state.url) ?? createUnprovedState(addresses[0]),
    );
    if (this.selection) void this.checkAddresses();
    else void this.select();
  }

  /** A clock that was set back doesn't extend a proof. */
  private getAgeMs(): number {
    return Math.abs(Date.now() - this.checkedAtMs);
  }

  private isUsable(): boolean {
    const { url, trust } = this.state;
    return isEncrypted(url) || (trust === "trusted" && this.getAgeMs() < PROOF_LIFETIME_MS);
  }

  private updateState(changes: Partial<AddressState>): void {
    const state = { ...this.state, ...changes };
    if (JSON.stringify(state) === JSON.stringify(this.state)) return;
    this.state = state;
    this.dependencies.onChange(state);
  }

  private completeSelection(error: ApiError | null, changes: Partial<AddressState>): void {
    this.selection?.resolve(error);
    this.selection = null;
    this.updateState(changes);
  }

  private waitForGracePeriod(probe: Promise<unknown>): Promise<void> {
    return new Promise((resolve) => {
      const cancelTimeout = this.dependencies.timeouts.start(GRACE_PERIOD_MS, resolve);
      void probe.then(cancelTimeout).then(resolve);
    });
  }

  /** Probes every address at once. The first to pass is used, until a home address passes. */
  private async checkAddresses(): Promise<void> {
    const checkCount = ++this.checkCount;
    const previous = this.state;
    if (!this.hasAlternatives && isEncrypted(previous.url)) return this.completeSelection(null, {});

    const probes = new Map(this.addresses.map(({ url }) => [url, this.dependencies.probe(url)]));
    const previousProbe = probes.get(previous.url);
    const gracePeriod =
      previousProbe && previous.trust !== "untrusted" ? this.waitForGracePeriod(previousProbe) : null;
    let selected: ServerAddress | undefined;

    const failures = await Promise.all(
      this.addresses.map(async (address) => {
        const failure = await probes.get(address.url);
        const isPrevious = address.url === previous.url;
        const isImprovement = address.isHome && !(selected ?? previous).isHome;
        if (!failure && !isPrevious && !isImprovement) await gracePeriod;
        if (checkCount !== this.checkCount) return failure;
        if (failure) {
          if (isPrevious && !selected) this.withdrawTrust(failure);
        } else if (!selected || (address.isHome && !selected.isHome)) {
          selected = address;
          this.checkedAtMs = Date.now();
          this.hasNetworkChanged = false;
          this.completeSelection(null, { ...address, trust: "trusted", isLoginUnknown: false });
        }
        return failure;
      }),
    );
    if (selected || checkCount !== this.checkCount) return;
    const error = failures[0]?.error ?? new ApiError("unreachable", "No address of the server answered");
    const isLoginUnknown = failures.some((failure) => failure?.reason === "unknownLogin");
    this.completeSelection(error, { isLoginUnknown });
  }

  private withdrawTrust({ reason }: ProbeFailure): void {
    if (isEncrypted(this.state.url)) return;
    if (reason !== "unavailable" || this.hasNetworkChanged) this.updateState({ trust: "untrusted" });
    else this.suspendTrust();
  }
}
