import { act } from "@testing-library/react-native";
import { AppState, Platform } from "react-native";
import { mockVideoServer } from "../../../test/mock-video-server";
import { startPlayer } from "../../../test/video-player";

let player;
beforeEach(async () => {
  AppState.currentState = "active";
  player = await startPlayer(mockVideoServer());
});

function playFor(seconds) {
  act(() => player.advanceTo(player.currentTime));
  const clock = jest.spyOn(Date, "now").mockReturnValue(Date.now() + seconds * 1000);
  act(() => player.advanceTo(player.currentTime + seconds));
  clock.mockRestore();
}

test("locking the phone pauses the video", () => {
  act(() => player.enterBackground());
  playFor(3);

  expect(player.playing).toBe(false);
});

test("picture in picture plays on in the background", () => {
  act(() => player.setPictureInPicture(true));
  act(() => player.enterBackground());
  playFor(3);

  expect(player.playing).toBe(true);
});

test("closing the picture-in-picture window pauses the video", () => {
  act(() => player.setPictureInPicture(true));
  act(() => player.enterBackground());

  act(() => player.setPictureInPicture(false));
  playFor(3);

  expect(player.playing).toBe(false);
});

test("returning from picture in picture doesn't pause the video", () => {
  act(() => player.setPictureInPicture(true));
  act(() => player.enterBackground());

  act(() => player.setPictureInPicture(false));
  playFor(0.5);
  AppState.currentState = "active";
  playFor(3);

  expect(player.playing).toBe(true);
});

if (Platform.OS === "ios") {
  test("AirPlay plays on when the phone locks", () => {
    act(() => player.setExternalPlayback(true));
    act(() => player.enterBackground());
    playFor(3);

    expect(player.playing).toBe(true);
  });

  test("after AirPlay has ended, locking the phone pauses at once", () => {
    act(() => player.setExternalPlayback(true));
    act(() => player.setExternalPlayback(false));

    act(() => player.enterBackground());

    expect(player.playing).toBe(false);
  });
}
