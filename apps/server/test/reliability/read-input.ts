// Run as a process under a heap limit: reads each file that the arguments name, and prints one outcome per line.
import path from "node:path";
import { readArchiveEntry } from "../../src/formats/archive";
import { readImage } from "../../src/formats/image";
import { parseOpf } from "../../src/formats/opf";
import { readTextFile } from "../../src/formats/text";
import { convertSidecarSubtitle } from "../../src/playback/subtitles/sidecar";

const READERS = {
  ".cbz": (filePath) => readArchiveEntry(filePath, "1.jpg"),
  ".jpg": readImage,
  ".opf": (filePath) => readTextFile(filePath).then(parseOpf),
  ".srt": (filePath) => convertSidecarSubtitle(filePath, null),
};

for (const filePath of process.argv.slice(2)) {
  const startUsage = process.cpuUsage();
  const message = await READERS[path.extname(filePath)](filePath).then(
    () => "read",
    (error) => error.message,
  );
  const { user, system } = process.cpuUsage(startUsage);
  const peakMegabytes = process.resourceUsage().maxRSS / 1024;
  console.log(JSON.stringify({ message, cpuSeconds: (user + system) / 1e6, peakMegabytes }));
}
