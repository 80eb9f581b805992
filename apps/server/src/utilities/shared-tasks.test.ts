import { expect, test } from "vitest";
import { createSharedTasks } from "./shared-tasks";

function startTwoCallers() {
  const shareTask = createSharedTasks();
  const taskSignals = [];
  const addCaller = () => {
    const caller = new AbortController();
    void shareTask("key", caller.signal, (signal) => new Promise(() => taskSignals.push(signal)));
    return caller;
  };
  return {
    callers: [addCaller(), addCaller()],
    addCaller,
    listAborted: () => taskSignals.map(({ aborted }) => aborted),
  };
}

test("a task continues while one caller waits", () => {
  const { callers, listAborted } = startTwoCallers();

  callers[0].abort();

  expect(listAborted()).toEqual([false]);
});

test("a task is cancelled when every caller has left, and a later caller starts another", () => {
  const { callers, addCaller, listAborted } = startTwoCallers();

  for (const caller of callers) caller.abort();
  addCaller();

  expect(listAborted()).toEqual([true, false]);
});
