import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer, request as sendRequest } from "node:http";
import path from "node:path";
import { createInterface } from "node:readline";
import { REPOSITORY_DIRECTORY } from "@mantel/dev/paths";

/** Runs what `npm start` runs, on a free loopback port. */
export async function startProductionServer(environment: Record<string, string>) {
  const child = spawn(process.execPath, [path.join(REPOSITORY_DIRECTORY, "apps/server/dist/main.js")], {
    env: { ...process.env, HOST: "127.0.0.1", PORT: "0", LOG_LEVEL: "info", ...environment },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exit = once(child, "exit");
  const logLines: string[] = [];
  const baseUrl = await new Promise<string>((resolve, reject) => {
    void exit.then(([code]) => reject(new Error(`The server exited with code ${code}`)));
    createInterface(child.stdout).on("line", (line) => {
      logLines.push(line);
      const address = /listening at (http:[^"]+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
  });
  return {
    baseUrl,
    logLines,
    /** Resolves with the exit code. */
    async stop() {
      child.kill("SIGTERM");
      return (await exit)[0];
    },
  };
}

/** A reverse proxy that forwards only `prefix`. It also answers CORS, which the preview needs and a phone doesn't. */
export async function startProxy(targetUrl: string, prefix: string, port = 0) {
  const corsHeaders = {
    "access-control-allow-origin": "*",
    "access-control-allow-methods": "*",
    "access-control-allow-headers": "authorization, content-type",
    "access-control-expose-headers": "*",
  };
  const refusedPaths: string[] = [];
  const proxy = createServer((request, response) => {
    if (!request.url.startsWith(`${prefix}/`)) {
      refusedPaths.push(request.url);
      return response.writeHead(404).end();
    }
    if (request.method === "OPTIONS") return response.writeHead(204, corsHeaders).end();
    const { method, headers } = request;
    const forwarded = sendRequest(
      targetUrl + request.url.slice(prefix.length),
      { method, headers },
      (reply) => {
        reply.pipe(response.writeHead(reply.statusCode, { ...reply.headers, ...corsHeaders }));
      },
    );
    request.pipe(forwarded.on("error", () => response.destroy()));
  });
  await once(proxy.listen(port, "127.0.0.1"), "listening");
  return {
    baseUrl: `http://127.0.0.1:${proxy.address().port}${prefix}`,
    refusedPaths,
    stop() {
      proxy.close();
      proxy.closeAllConnections();
    },
  };
}
