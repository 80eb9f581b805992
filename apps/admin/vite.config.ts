import { defineConfig } from "vite";

export default defineConfig({
  // Relative URLs work below a reverse proxy's path prefix.
  base: "./",
  logLevel: "warn",
  // Dependencies mark modules with "use client", which means nothing without server components.
  build: { rolldownOptions: { checks: { moduleLevelDirective: false } } },
});
