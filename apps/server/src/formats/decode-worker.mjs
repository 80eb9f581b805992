// The thread's entry when the server runs from source. The build writes worker/decode-worker.ts under this name.
import { tsImport } from "tsx/esm/api";

const tasks = await tsImport("./worker/decode-worker.ts", import.meta.url);

export default tasks.default;
