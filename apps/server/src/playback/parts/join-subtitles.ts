const TIMESTAMP_PATTERN = /(?:(\d+):)?(\d\d):(\d\d)\.(\d{3})/g;
/** A cue's timing line, or a timestamp tag in its text. */
const TIMING_PATTERN = /^[\d:.]+ --> [\d:.]+|<[\d:.]+>/gm;

function shiftTimestamps(text: string, offsetMs: number): string {
  return text.replace(TIMESTAMP_PATTERN, (_match, hours = 0, minutes, seconds, milliseconds) => {
    const totalSeconds = (Number(hours) * 60 + Number(minutes)) * 60 + Number(seconds);
    const timeMs = totalSeconds * 1000 + Number(milliseconds) + offsetMs;
    const shiftedHours = String(Math.floor(timeMs / 3_600_000)).padStart(2, "0");
    // ":MM:SS.mmm"
    return shiftedHours + new Date(timeMs).toISOString().slice(-11, -1);
  });
}

/** One WebVTT document of the cues of `parts`, each part's moved by its `startMs`. */
export function joinSubtitles(parts: { webVtt: string; startMs: number }[]): string {
  const cues = parts.flatMap(({ webVtt, startMs }) =>
    webVtt
      .split(/\n{2,}/)
      .filter((block) => block.includes(" --> "))
      .map((cue) => cue.trim().replace(TIMING_PATTERN, (timing) => shiftTimestamps(timing, startMs))),
  );
  return `${["WEBVTT", ...cues].join("\n\n")}\n`;
}
