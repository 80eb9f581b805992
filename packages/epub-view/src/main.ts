import { openBook } from "./book";
import type { Command, PageEvent } from "./messages";
import { Positions } from "./positions";
import { Reader } from "./reader";
import { searchBook } from "./search";

declare global {
  interface Window {
    ReactNativeWebView: { postMessage: (message: string) => void };
  }
}

const chunks: Uint8Array<ArrayBuffer>[] = [];
let reader: Reader | undefined;
let queue = Promise.resolve();

function postEvent(event: PageEvent): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(event));
}

/** Loading a section is asynchronous, so commands and gestures run one at a time. */
function enqueueTask(task: () => Promise<void> | void): void {
  queue = queue.then(task).catch((error: unknown) => postEvent({ type: "failed", message: String(error) }));
}

async function navigateToTarget(
  openReader: Reader,
  command: Extract<Command, { target: unknown }>,
): Promise<void> {
  await openReader.goTo(openReader.positions.resolveTarget(command.target), command.cause);
  if (command.shouldHighlight) openReader.highlightParagraph();
}

async function runCommand(command: Command): Promise<void> {
  switch (command.type) {
    case "appendChunk":
      chunks.push(Uint8Array.from(atob(command.base64), (character) => character.charCodeAt(0)));
      return;
    case "open": {
      const book = await openBook(new Uint8Array(await new Blob(chunks.splice(0)).arrayBuffer()));
      const positions = new Positions(book, command.chapterLocators);
      reader = new Reader(book, positions, command.appearance, enqueueTask, postEvent);
      document.body.style.background = command.appearance.colors.background;
      await navigateToTarget(reader, command);
      const { isRightToLeft } = reader;
      return postEvent({ type: "opened", chapterPercents: positions.listChapterPercents(), isRightToLeft });
    }
    case "goTo":
      return reader && navigateToTarget(reader, command);
    case "turnPage":
      return reader?.turnPage(command.step);
    case "setAppearance":
      document.body.style.background = command.appearance.colors.background;
      return reader?.applyAppearance(command.appearance);
    case "search":
      if (!reader) return;
      return postEvent({
        type: "searched",
        query: command.query,
        ...searchBook(reader.book, reader.positions, command.query),
      });
  }
}

// Android dispatches the message on `document`, without bubbling.
window.addEventListener(
  "message",
  ({ data }: MessageEvent<string>) => enqueueTask(() => runCommand(JSON.parse(data) as Command)),
  { capture: true },
);
window.addEventListener("resize", () => {
  if (document.body.clientWidth > 0 && document.body.clientHeight > 0)
    enqueueTask(() => reader?.applyAppearance());
});
window.addEventListener("load", () => postEvent({ type: "ready" }));
