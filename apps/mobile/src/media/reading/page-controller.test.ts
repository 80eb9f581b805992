import { createItemDetail, createProgress } from "../../../test/fixtures";
import { createSimulatedAccount } from "../../../test/simulated-account";
import { getServerInfo } from "../../api/accounts";
import { ApiError } from "../../api/errors";
import { getReadingManifest } from "../../api/playback";
import { getProgress } from "../../api/progress";
import { PageController } from "./page-controller";

const createRecord = (locator, day) =>
  createProgress({
    itemId: "pdf",
    locator,
    positionMs: null,
    percent: 20,
    updatedAt: `2026-01-0${day}T00:00:00.000Z`,
  });
const PDF = createItemDetail({ id: "pdf", kind: "ebook", format: "pdf", progress: createRecord("1", 1) });
const MANIFEST = { revision: "1", downloadUrl: "", pages: { count: 10, urlTemplate: "", aspectRatio: 0.7 } };

let answerCheck;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** The server answers the progress check only at `answerCheck`. */
async function openWithSilentServer({ isKnownOffline }) {
  const account = createSimulatedAccount({
    [getProgress("pdf").path]: new Promise((resolve) => (answerCheck = resolve)),
    [getReadingManifest("pdf").path]: new Promise(() => {}),
  });
  account.responses.receive(getReadingManifest("pdf").path, MANIFEST);
  account.isOnline = !isKnownOffline;
  await account.client.send(getServerInfo()).catch(() => {});
  account.isOnline = true;
  const reader = new PageController(account, PDF, null);
  void reader.loadSource();
  await jest.advanceTimersByTimeAsync(0);
  const getShownIndex = () => account.store.get(reader.pagesAtom) && account.store.get(reader.pageIndexAtom);
  return { account, reader, getShownIndex };
}

test("offline, the stored page opens without waiting for the server", async () => {
  const { getShownIndex } = await openWithSilentServer({ isKnownOffline: true });

  expect(getShownIndex()).toBe(1);
});

test("a newer record in the late answer is adopted", async () => {
  const { getShownIndex } = await openWithSilentServer({ isKnownOffline: true });

  answerCheck(createRecord("6", 2));
  await jest.advanceTimersByTimeAsync(0);

  expect(getShownIndex()).toBe(6);
});

test("before the app knows that it is offline, the stored page opens after 1 s", async () => {
  const { getShownIndex } = await openWithSilentServer({ isKnownOffline: false });
  expect(getShownIndex()).toBeNull();

  await jest.advanceTimersByTimeAsync(1000);

  expect(getShownIndex()).toBe(1);
});

test("the page follows a position that another user of the session sets", async () => {
  const { account, getShownIndex } = await openWithSilentServer({ isKnownOffline: true });

  account.progress.open(PDF, { onSeek() {}, onPause() {} }).reportSeek({ locator: "4", percent: 50 });

  expect(getShownIndex()).toBe(4);
});

test("the top of a last strip doesn't complete the book", async () => {
  const { reader } = await openWithSilentServer({ isKnownOffline: true });

  reader.goToPage(9, 9, "turn", { top: 0.125, bottom: 0.25 });
  reader.reportPageLoad(9, true);

  expect(reader.progress.position).toMatchObject({ locator: "9.125", percent: 92.5, completed: false });
});

test.each([
  ["file_unavailable", "leaves a stored book open", false],
  ["item_not_found", "closes a stored book", true],
])("%s %s", async (code, _effect, isErrorExpected) => {
  const account = createSimulatedAccount({});
  account.responses.receive(getReadingManifest("pdf").path, MANIFEST);
  jest.spyOn(account.client, "send").mockRejectedValue(new ApiError("refused", code, { status: 404, code }));
  const reader = new PageController(account, PDF, null);

  await reader.loadSource();

  expect(account.store.get(reader.errorAtom) !== null).toBe(isErrorExpected);
});
