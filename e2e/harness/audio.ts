import type { Page } from "@playwright/test";

/** Waits until the audio element is playing between `minimumSeconds` and `maximumSeconds` of its file. */
export async function waitForAudio(page: Page, minimumSeconds = 0, maximumSeconds = 1e9) {
  await page.waitForFunction(
    ([minimum, maximum]) => {
      const audio = document.querySelector("audio");
      const isPlaying = audio?.webkitAudioDecodedByteCount > 0 && !audio.paused && !audio.seeking;
      return isPlaying && audio.currentTime > minimum + 0.3 && audio.currentTime < maximum;
    },
    [minimumSeconds, maximumSeconds],
  );
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true }).last().click();
}
