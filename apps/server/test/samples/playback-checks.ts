import path from "node:path";
import type { DeviceProfile } from "@mantel/contract/playback";
import { runMediaTool } from "../../src/formats/ffmpeg";
import { openHlsStream, probeBytes } from "../playback/hls-client";
import type { TestServer } from "../test-server";
import type { Sample } from "./sample-checks";

const DECODED_STREAM_ENTRIES = "stream=codec_type,codec_name,nb_read_frames";

async function probeDecodedStreams(server: TestServer, session) {
  if (session.mode === "direct") {
    const output = await runMediaTool("ffprobe", [
      ...["-count_frames", "-read_intervals", "%+4", "-show_entries", DECODED_STREAM_ENTRIES],
      ...["-of", "json", server.baseUrl + session.streamUrl],
    ]);
    return [JSON.parse(String(output)).streams];
  }
  const stream = await openHlsStream(server.baseUrl, session.streamUrl);
  const results = [];
  for (const index of new Set([Math.floor(stream.segments.length / 2), 0])) {
    const bytes = await stream.fetchPlayableSegment(index);
    results.push((await probeBytes(bytes, DECODED_STREAM_ENTRIES, ["-count_frames"])).streams);
  }
  return results;
}

async function checkStream(server: TestServer, itemId: string, request: object): Promise<string[]> {
  const { status, body: session } = await server.admin.post(`/api/playback/${itemId}`, request);
  if (status !== 200) return [`playback answered ${status}: ${session.error.message}`];
  try {
    return (await probeDecodedStreams(server, session)).flatMap((streams) =>
      ["video", "audio"]
        .filter((type) => session[type])
        .filter(
          (type) =>
            !streams.some((stream) => stream.codec_name === session[type].codec && stream.nb_read_frames > 0),
        )
        .map((type) => `the ${session.mode} stream has no decodable ${session[type].codec} ${type}`),
    );
  } catch (error) {
    return [`the ${session.mode} stream failed: ${error.message}`];
  } finally {
    await server.admin.delete(`/api/playback-sessions/${session.id}`);
  }
}

async function listSubtitleTracks(server: TestServer, itemId: string, profile: DeviceProfile) {
  return (await server.admin.post(`/api/playback/${itemId}`, { profile })).body.subtitleTracks ?? [];
}

async function checkWebVtt(
  server: TestServer,
  url: string,
  { cueCount, firstCueLine }: Sample["details"] = {},
) {
  const { status, body } = await server.anonymous.get(url);
  if (status !== 200) return [`the subtitle answered ${status}`];
  const firstLines = [...String(body).matchAll(/ --> .*\n(.*)/g)].map(([, line]) => line);
  return [
    (!String(body).startsWith("WEBVTT\n") || String(body).includes("\uFFFD")) &&
      "the subtitle isn't WebVTT in UTF-8",
    cueCount !== undefined &&
      firstLines.length !== cueCount &&
      `expected ${cueCount} cues, received ${firstLines.length}`,
    firstCueLine !== undefined && firstLines[0] !== firstCueLine && `the first cue is "${firstLines[0]}"`,
  ].filter(Boolean);
}

/** Returns the problems of the video's stream under each profile, and then of each of its subtitle tracks. */
export async function checkPlayback(
  server: TestServer,
  file: { itemId: string; relativePath: string; streams },
  samples: Sample[],
  profiles: Record<string, DeviceProfile>,
): Promise<string[][]> {
  const results = [];
  for (const [name, profile] of Object.entries(profiles)) {
    results.push(
      (await checkStream(server, file.itemId, { profile })).map((problem) => `${name}: ${problem}`),
    );
  }

  const [profile] = Object.values(profiles);
  const directory = path.dirname(file.relativePath);
  const uncheckedSidecars = new Set(
    samples.filter(
      (sample) => path.dirname(sample.path) === directory && /\.(srt|ass|vtt|sup|idx)$/.test(sample.path),
    ),
  );
  for (const { index, url } of await listSubtitleTracks(server, file.itemId, profile)) {
    const { sidecarPath } = file.streams.subtitles.find((subtitle) => subtitle.index === index);
    const sample = samples.find(
      (candidate) => sidecarPath && candidate.path === path.join(directory, sidecarPath),
    );
    uncheckedSidecars.delete(sample);
    const problems = url
      ? await checkWebVtt(server, url, sample?.details)
      : await checkStream(server, file.itemId, { profile, subtitleTrack: index });
    results.push(problems.map((problem) => `subtitle ${sidecarPath ?? index}: ${problem}`));
  }
  const videoStem = path.join(directory, path.parse(file.relativePath).name);
  for (const sample of uncheckedSidecars) {
    if (sample.path.startsWith(videoStem)) results.push([`${sample.path} isn't offered as a subtitle`]);
  }
  return results;
}
