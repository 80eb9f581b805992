import { setImmediate } from "node:timers/promises";

/** Holds each request and response until the history delivers, drops or duplicates it. */
export class SimulatedNetwork {
  messages = [];

  constructor(
    readonly app,
    readonly serverId,
    readonly checker,
  ) {}

  sendRequest(device, account, url, init) {
    if (!device.isOnline) return Promise.reject(new TypeError("Network request failed"));
    const request = { device, account, url, init, body: init.body && JSON.parse(init.body) };
    this.checker.observeRequest(request);
    return new Promise((resolve, reject) => this.messages.push({ request, caller: { resolve, reject } }));
  }

  abandonRequests(device) {
    for (const message of this.messages) {
      if (message.request.device === device) message.caller = null;
    }
  }

  take(index) {
    return this.messages.splice(index % this.messages.length, 1)[0];
  }

  /** Moves one message one hop: a request to the server, or a response to its device. */
  async deliver(index) {
    const message = this.take(index);
    if (!message) return;
    const { request, response, caller } = message;
    if (response) {
      if (caller) this.checker.observeDelivery(request, response);
      const headers = new Headers(response.headers);
      caller?.resolve({ status: response.statusCode, headers, text: async () => response.body });
    } else {
      const { method, headers, body } = request.init;
      message.response = await this.app.inject({ url: request.url, method, headers, payload: body });
      this.checker.observeResponse(request, message.response);
      this.messages.splice(index % (this.messages.length + 1), 0, message);
    }
    await setImmediate();
  }

  drop(index) {
    this.take(index)?.caller?.reject(new TypeError("Network request failed"));
  }

  /** The device gives up on a request, which may still reach the server later. */
  timeOut(index) {
    const message = this.messages[index % this.messages.length];
    message?.caller?.reject(new TypeError("Network request timed out"));
    if (message) message.caller = null;
  }

  duplicate(index) {
    const message = this.messages[index % this.messages.length];
    if (message) this.messages.push({ request: message.request, caller: null });
  }

  /** Completes every request that `device` still waits for, and those that follow from them. */
  async deliverAwaited(device) {
    const findIndex = () =>
      this.messages.findIndex(({ request, caller }) => caller && request.device === device);
    await setImmediate();
    while (findIndex() >= 0) await this.deliver(findIndex());
  }

  async deliverAll() {
    await setImmediate();
    while (this.messages.length > 0) await this.deliver(0);
  }
}
