import { Platform, TVEventControl, TVEventHandler } from "react-native";
import { createNativeRemote } from "./native-remote";

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

function recordKeys() {
  const addListener = jest.spyOn(TVEventHandler, "addListener").mockReturnValue({ remove() {} });
  const keys = [];
  createNativeRemote().addKeyListener((key) => keys.push(key));
  const emitEvent = (eventType, eventKeyAction) =>
    addListener.mock.calls[0][0]({ eventType, eventKeyAction });
  return { keys, emitEvent };
}

test("a swipe counts as its arrow key", () => {
  const { keys, emitEvent } = recordKeys();

  emitEvent("swipeLeft", undefined);

  expect(keys).toEqual(["left"]);
});

test("a held arrow repeats until it is released", () => {
  jest.useFakeTimers();
  const { keys, emitEvent } = recordKeys();

  emitEvent("longRight", 0);
  jest.advanceTimersByTime(250);
  emitEvent("longRight", 1);
  jest.advanceTimersByTime(1_000);

  expect(keys).toEqual(["right", "right"]);
});

test("play/pause is left to the media session on Android", () => {
  const { keys, emitEvent } = recordKeys();

  emitEvent("playPause", 1);

  expect(keys).toEqual(Platform.OS === "ios" ? ["playPause"] : []);
});

test("the Menu key is enabled until the last Back listener is removed", () => {
  const enableMenuKey = jest.spyOn(TVEventControl, "enableTVMenuKey");
  const disableMenuKey = jest.spyOn(TVEventControl, "disableTVMenuKey");
  const remote = createNativeRemote();
  const [removeFirst, removeSecond] = [
    remote.addBackListener(() => true),
    remote.addBackListener(() => true),
  ];

  removeFirst();
  expect([enableMenuKey.mock.calls.length, disableMenuKey.mock.calls.length]).toEqual([1, 0]);
  removeSecond();

  expect(disableMenuKey).toHaveBeenCalledTimes(1);
});
