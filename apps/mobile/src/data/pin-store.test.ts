import { createStore } from "jotai";
import { createFakePlatform } from "../../test/fake-platform";
import { createPinStore } from "./pin-store";

const store = createStore();

function createStoreWithPin() {
  const platform = createFakePlatform({ createRandomId: () => "salt" });
  const reopenStore = () => createPinStore(store, platform, "pin.key");
  reopenStore().set("2468");
  return { platform, reopenStore };
}

test("secure storage holds a hash, not the PIN", () => {
  const { platform, reopenStore } = createStoreWithPin();

  expect(platform.secureStorage.getItem("pin.key")).not.toContain("2468");
  expect(reopenStore().verify("2468")).toBe(true);
});

test("five wrong attempts, each after a restart, block the right PIN", () => {
  const { reopenStore } = createStoreWithPin();

  for (let attempt = 0; attempt < 5; attempt++) reopenStore().verify("0000");

  expect(reopenStore().verify("2468")).toBe(false);
});

test("a corrupt record stays locked", () => {
  const { platform, reopenStore } = createStoreWithPin();

  platform.secureStorage.setItem("pin.key", "{");

  expect([store.get(reopenStore().isSetAtom), store.get(reopenStore().remainingAttemptCountAtom)]).toEqual([
    true,
    0,
  ]);
});

test("a removed PIN stays removed", () => {
  const { reopenStore } = createStoreWithPin();

  reopenStore().set(null);

  expect(store.get(reopenStore().isSetAtom)).toBe(false);
});
