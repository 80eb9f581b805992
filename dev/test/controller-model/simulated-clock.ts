import { AsyncLocalStorage } from "node:async_hooks";
import { vi } from "vitest";

const activeClock = new AsyncLocalStorage();
const real = { setTimeout, setInterval, clearTimeout, now: Date.now };

/** Makes time and timers follow a `SimulatedClock` inside its `run`. The server's code keeps the real ones. */
export function installClockStubs() {
  const removeTimer = (timer) => activeClock.getStore()?.timers.delete(timer) || real.clearTimeout(timer);
  Date.now = () => activeClock.getStore()?.timeMs ?? real.now();
  for (const name of ["setTimeout", "setInterval"]) {
    vi.stubGlobal(
      name,
      (...parameters) => activeClock.getStore()?.addTimer(name, ...parameters) ?? real[name](...parameters),
    );
  }
  for (const name of ["clearTimeout", "clearInterval"]) vi.stubGlobal(name, removeTimer);
}

export function runInRealTime(task) {
  return activeClock.run(undefined, task);
}

export class SimulatedClock {
  /** A day after any `updatedAt`, so that a rewind doesn't depend on how long the test has run. */
  timeMs = real.now() + 86_400_000;
  timers = new Set();

  run(task) {
    return activeClock.run(this, task);
  }

  addTimer(type, callback, delayMs = 0) {
    const timer = {
      callback,
      dueMs: this.timeMs + delayMs,
      intervalMs: type === "setInterval" ? delayMs : null,
    };
    this.timers.add(timer);
    return timer;
  }

  advance(durationMs) {
    this.timeMs += durationMs;
    for (const timer of [...this.timers].sort((first, second) => first.dueMs - second.dueMs)) {
      if (timer.dueMs > this.timeMs || !this.timers.has(timer)) continue;
      if (timer.intervalMs === null) this.timers.delete(timer);
      else timer.dueMs = this.timeMs + timer.intervalMs;
      timer.callback();
    }
  }
}
