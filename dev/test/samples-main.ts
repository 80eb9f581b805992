import { existsSync } from "node:fs";
import path from "node:path";
import { checkSamples } from "@mantel/server/test/samples/check-samples";
import { DEVICE_PROFILES } from "./device-profiles";

const directory = path.resolve(process.env.INIT_CWD ?? ".", process.argv[2] ?? "");
if (!process.argv[2] || !existsSync(path.join(directory, "expected.json"))) {
  console.error("Usage: npm run test:samples -- DIRECTORY, where DIRECTORY holds expected.json");
  process.exit(2);
}

const results = await checkSamples(directory, DEVICE_PROFILES);
const failedCount = results.filter((problems) => problems.length > 0).length;
console.log(`${results.length - failedCount} passed, ${failedCount} failed`);
process.exitCode = failedCount > 0 ? 1 : 0;
