import { createItemDetail, createProgress } from "../../../test/fixtures";
import { createSimulatedAccount } from "../../../test/simulated-account";
import { getReadingManifest } from "../../api/playback";
import { PageController } from "./page-controller";

const CHAPTERS = [{ itemId: "pdf", index: 0, title: "Index", depth: 0, startMs: null, textLocator: "96" }];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** A PDF whose stored page is `pageIndex`, or that was never opened. */
async function openPdf(pageIndex, pageCount = 100) {
  const percent = (100 * (pageIndex + 1)) / pageCount;
  const record = {
    itemId: "pdf",
    positionMs: null,
    locator: String(pageIndex),
    percent,
    completed: percent >= 95,
  };
  const item = createItemDetail({
    ...{ id: "pdf", kind: "ebook", format: "pdf", durationMs: null, pageCount, chapters: CHAPTERS },
    progress: pageIndex === null ? null : createProgress(record),
  });
  const manifest = {
    revision: "1",
    downloadUrl: "",
    pages: { count: pageCount, urlTemplate: "", aspectRatio: 0.7 },
  };
  const account = createSimulatedAccount({ [getReadingManifest("pdf").path]: manifest });
  const reader = new PageController(account, item, {});
  void reader.loadSource();
  await jest.advanceTimersByTimeAsync(0);

  const getShownIndex = () => account.store.get(reader.pageIndexAtom);
  const loadPage = () => reader.reportPageLoad(getShownIndex());
  function turnPages(count, { isLoaded = true } = {}) {
    for (let turnCount = 0; turnCount < count; turnCount++) {
      reader.goToPage(getShownIndex() + 1);
      if (isLoaded) loadPage();
    }
  }
  function openIndex() {
    reader.goToChapter(0, "lookup");
    loadPage();
  }
  /** The page of each write, after its reason if it is a history entry. */
  async function closeBook() {
    reader.close();
    await account.pendingWrites.flush();
    return account.writes.map(({ reason, locator }) => (reason ? `${reason} ${locator}` : locator));
  }
  loadPage();
  const canGoBack = () => account.store.get(reader.position.canGoBackAtom);
  return { account, item, reader, getShownIndex, turnPages, openIndex, closeBook, canGoBack };
}

describe("a lookup", () => {
  test("and two page turns leave the stored position", async () => {
    const { openIndex, turnPages, closeBook } = await openPdf(40);
    openIndex();
    turnPages(2);
    expect(await closeBook()).toEqual([]);
  });

  test("has a way back", async () => {
    const { reader, openIndex, getShownIndex } = await openPdf(40);
    openIndex();
    reader.goBack();
    expect(getShownIndex()).toBe(40);
  });

  test("becomes the position when the user reads on, and the earlier one goes into the history", async () => {
    const { openIndex, turnPages, closeBook } = await openPdf(40);
    openIndex();
    turnPages(3);
    expect(await closeBook()).toEqual(["jump 40", "99"]);
  });

  test("keeps its way back when reading on finishes the book", async () => {
    const { openIndex, turnPages, canGoBack } = await openPdf(40);
    openIndex();
    turnPages(3);
    expect(canGoBack()).toBe(true);
  });

  test("goes into the history after a minute", async () => {
    const { openIndex, closeBook } = await openPdf(40);
    openIndex();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(await closeBook()).toEqual(["lookup 96"]);
  });
});

describe("a finished book", () => {
  test("opens at its start, and stays finished without a page turn", async () => {
    const { getShownIndex, closeBook } = await openPdf(99);
    expect([getShownIndex(), await closeBook()]).toEqual([0, []]);
  });

  test("returns to its position when it is marked not done", async () => {
    const { account, item, reader, getShownIndex } = await openPdf(40);
    await account.progress.setCompleted(item, true);
    reader.position.reopenAtStart();
    await account.progress.setCompleted(item, false);
    expect(getShownIndex()).toBe(40);
  });

  test("starts over with the first page turn", async () => {
    const { turnPages, closeBook } = await openPdf(99);
    turnPages(1);
    expect(await closeBook()).toEqual(["restart 99", "1"]);
  });
});

test("a completed book with more than a few pages left resumes", async () => {
  expect((await openPdf(94)).getShownIndex()).toBe(94);
});

test("pages that didn't load don't count as read", async () => {
  const { turnPages, closeBook } = await openPdf(90);
  turnPages(1);
  turnPages(8, { isLoaded: false });
  expect(await closeBook()).toEqual(["91"]);
});

test("a one-page PDF is recorded once its page has loaded", async () => {
  expect(await (await openPdf(null, 1)).closeBook()).toEqual(["0"]);
});

test("opening a longer PDF records nothing", async () => {
  expect(await (await openPdf(null)).closeBook()).toEqual([]);
});

describe("a strip of 40 screens", () => {
  async function openStrips() {
    const book = await openPdf(0, 100);
    function goToScreen(screenIndex, cause, { isLoaded = true } = {}) {
      const span = { top: screenIndex / 40, bottom: (screenIndex + 1) / 40 };
      book.reader.goToPage(1, 1, cause, span);
      if (isLoaded) book.reader.reportPageLoad(1, true, span);
    }
    goToScreen(4, "turn");
    return { ...book, goToScreen };
  }

  test("keeps the origin of a jump within it in the history", async () => {
    const { goToScreen, closeBook } = await openStrips();
    goToScreen(30, "seek");
    expect(await closeBook()).toEqual(["jump 1.1", "1.75"]);
  });

  test("keeps nothing for a seek of three screens", async () => {
    const { goToScreen, closeBook } = await openStrips();
    goToScreen(7, "seek");
    expect(await closeBook()).toEqual(["1.175"]);
  });

  test("stores a lookup once the user has read a few screens on", async () => {
    const { goToScreen, closeBook } = await openStrips();
    goToScreen(20, "lookup");
    for (const screenIndex of [21, 22, 23, 24]) goToScreen(screenIndex, "turn");
    expect(await closeBook()).toEqual(["jump 1.1", "1.6"]);
  });

  test("doesn't count slices that didn't load as read", async () => {
    const { goToScreen, closeBook } = await openStrips();
    goToScreen(39, "turn", { isLoaded: false });
    expect(await closeBook()).toEqual(["1.1"]);
  });
});
