// The thread's entry when the server runs from source. The build writes worker/tasks.ts under this name.
import { tsImport } from "tsx/esm/api";

const tasks = await tsImport("./worker/tasks.ts", import.meta.url);

export default tasks.default;
