import { atom, type createStore } from "jotai";
import { createContext, use } from "react";

/**
 * Which control a screen focuses when the viewer hasn't used any of its controls. `low` (Back, Close) and
 * `fallback` (the rail) are chosen only if no target has a higher `priority`, even after use.
 * `none` is never chosen.
 */
export type FocusPriority = "none" | "fallback" | "low" | "normal" | "high" | "preferred";

const PRIORITY_RANKS: Record<FocusPriority, number> = {
  none: 0,
  fallback: 1,
  low: 2,
  normal: 3,
  high: 4,
  preferred: 5,
};

export interface FocusTarget {
  priority: FocusPriority;
  /** The sequence number of the viewer's last use of the control, or 0. */
  lastUse: number;
  requestFocus: () => void;
}

function calculateRank({ priority, lastUse }: FocusTarget): number {
  const rank = PRIORITY_RANKS[priority];
  return lastUse > 0 && rank >= PRIORITY_RANKS.normal ? PRIORITY_RANKS.preferred + lastUse : rank;
}

/**
 * Assigns focus when the focused control leaves or its route is covered: to the control that was used last,
 * else to the first of the highest priority. The assignment is provisional until the viewer presses a key, so
 * a page that is still loading hands it on to its content and never takes it from the viewer afterwards.
 */
export class FocusManager {
  readonly isProvisionalAtom = atom(true);
  readonly #store: ReturnType<typeof createStore>;
  readonly #targets = new Set<FocusTarget>();
  #focusedTarget: FocusTarget | null = null;
  #useCount = 0;
  #assignmentTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(store: ReturnType<typeof createStore>) {
    this.#store = store;
  }

  get #isProvisional(): boolean {
    return this.#store.get(this.isProvisionalAtom);
  }

  /** Returns the function that removes `target`. */
  addTarget(target: FocusTarget): () => void {
    this.#targets.add(target);
    this.scheduleAssignment();
    return () => {
      this.#targets.delete(target);
      if (target !== this.#focusedTarget) return;
      this.#focusedTarget = null;
      this.reassignFocus();
    };
  }

  recordFocus(target: FocusTarget): void {
    this.#focusedTarget = target;
    if (!this.#isProvisional) target.lastUse = ++this.#useCount;
  }

  /** The viewer has moved focus or used the focused control. */
  confirmFocus(): void {
    if (!this.#focusedTarget) return;
    this.#focusedTarget.lastUse = ++this.#useCount;
    this.#store.set(this.isProvisionalAtom, false);
  }

  reassignFocus(): void {
    this.#store.set(this.isProvisionalAtom, true);
    this.scheduleAssignment();
  }

  /** Runs once after a commit, when all of its controls have been added. It leaves confirmed focus alone. */
  scheduleAssignment(): void {
    if (!this.#isProvisional) return;
    clearTimeout(this.#assignmentTimer);
    this.#assignmentTimer = setTimeout(() => this.#assignFocus());
  }

  #assignFocus(): void {
    if (!this.#isProvisional) return;
    const [target] = [...this.#targets].sort((first, second) => calculateRank(second) - calculateRank(first));
    if (target && target.priority !== "none") target.requestFocus();
  }
}

/** The television's shell provides its one manager. */
export const FocusManagerContext = createContext<FocusManager | null>(null);

export function useFocusManager(): FocusManager {
  const manager = use(FocusManagerContext);
  if (!manager) throw new Error("useFocusManager requires a FocusManagerContext provider");
  return manager;
}
