import { defineConfig } from "vite";

export default defineConfig({
  // Relative URLs work below a reverse proxy's path prefix.
  base: "./",
  logLevel: "warn",
});
