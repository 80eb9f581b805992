// The process's entry when the server runs from source. The build writes spawner-process.ts under this name.
import { tsImport } from "tsx/esm/api";

await tsImport("./spawner-process.ts", import.meta.url);
