import { screen, waitFor } from "@testing-library/react-native";
import { renderApp } from "./render-app";

/** Opens the movie of `server`, a `mockVideoServer`, and resolves with its player once playback is reported. */
export async function startPlayer(server, { query = "", ...options } = {}) {
  const { platform } = renderApp(`/watch/movie${query}`, options);
  await screen.findByRole("button", { name: "Pause" });
  await waitFor(() => expect(server.progressWrites).not.toHaveLength(0));
  return platform.video.players.at(-1);
}
