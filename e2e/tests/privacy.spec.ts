import { once } from "node:events";
import { createServer, Socket } from "node:net";
import { createVideo } from "@mantel/server/test/media-fixtures";
import { scanFiles } from "@mantel/server/test/scanned-library";
import {
  expect,
  pressButton,
  submitSignIn,
  test as baseTest,
  waitForAudio,
  waitForPlayback,
} from "../harness";
import { waitForBook } from "../harness/reader";

const APP_ROUTES = ["/library", "/collections", "/more", "/requests", "/settings"];
const MANAGEMENT_ROUTES = [
  "libraries",
  "scans",
  "plugins",
  "users",
  "editions",
  "activity",
  "backups",
  "server",
];

const test = baseTest.extend({
  // The server runs in this process, and every TCP or TLS client of Node's connects through this method.
  connectedHosts: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern
    async ({}, use) => {
      const hosts = new Set();
      const { connect } = Socket.prototype;
      Socket.prototype.connect = function (...parameters) {
        const [first, second] = parameters.flat();
        const { host, port, path } = typeof first === "object" ? first : { port: first, host: second };
        hosts.add(path ?? `${host}:${port}`);
        return connect.apply(this, parameters);
      };
      await use(hosts);
      Socket.prototype.connect = connect;
    },
    { auto: true },
  ],
});

/** Scans a movie whose NFO links to artwork and a trailer on a listener of this test's. */
async function scanMovieWithLinks(server) {
  const listener = createServer((socket) => socket.destroy()).unref();
  await once(listener.listen(0, "127.0.0.1"), "listening");
  const url = `http://127.0.0.1:${listener.address().port}/`;
  const library = await scanFiles(server, "movies", {
    "Links.mkv": await createVideo(),
    "Links.nfo": `<movie><thumb>${url}</thumb><trailer>${url}</trailer><plot>&lt;img src="${url}"&gt;</plot></movie>`,
  });
  return library.getItemOfFile("Links.mkv");
}

async function walkThroughApp(page, server) {
  const openRoute = async (route) => {
    await page.goto(process.env.PREVIEW_URL + route);
    await page.getByRole("button").first().waitFor();
  };
  const openItem = async (prefix, kind, title) =>
    openRoute(`${prefix}/${(await server.findItem(kind, title)).id}`);

  await page.getByLabel("Server address").fill(server.baseUrl);
  await pressButton(page, "Connect");
  await pressButton(page, "Continue to sign in");
  await submitSignIn(page, "maya");
  for (const route of [...APP_ROUTES, `/item/${(await scanMovieWithLinks(server)).id}`]) {
    await openRoute(route);
  }
  await page.goto(`${process.env.PREVIEW_URL}/search`);
  await page.getByRole("searchbox").fill("polar");
  await pressButton(page, /^Top result: Polar Station/);
  await openItem("/watch", "movie", "Rain on Calder St.");
  await waitForPlayback(page);
  await openItem("/read", "ebook", "A Year of Tides");
  await waitForBook(page);
  await openItem("/read", "comic", "Inspector Moth #2");
  await page.getByRole("img", { name: "Page 1" }).first().waitFor();
  await openItem("/read", "ebook", "An Atlas of Ferns");
  await page.getByRole("slider", { name: "Page", exact: true }).waitFor();
  await openItem("/gallery", "gallery", "Summer in the North");
  await page.locator("img").first().waitFor({ state: "attached" });
  await openItem("/album", "album", "Long Wave");
  await pressButton(page, "Play");
  await waitForAudio(page);
  await openRoute("/management");
  await page.frameLocator("iframe").getByRole("link", { name: "Movies" }).first().waitFor();
}

function readBrowserStorage(page) {
  return page.evaluate(() => [...Object.entries(localStorage), ...Object.entries(sessionStorage)]);
}

test("a full walk reaches only the server, which reaches only its database", async ({
  openApp,
  server,
  context,
  connectedHosts,
}) => {
  test.slow();
  const requestedUrls = [];
  context.on("request", (request) => requestedUrls.push(request.url()));
  const page = await openApp("/", { account: null });
  page.on("websocket", (socket) => requestedUrls.push(socket.url()));

  await walkThroughApp(page, server);
  const storage = await readBrowserStorage(page);
  for (const route of MANAGEMENT_ROUTES) {
    await page.goto(`${server.baseUrl}/admin/#/${route}`);
    await page.getByRole("link", { name: "Users" }).waitFor();
    await expect(page.getByRole("status", { name: "Loading" })).toHaveCount(0);
  }

  // The server's fixture ends before the browser's, and an open page would keep sending it requests.
  const cookies = await context.cookies();
  await page.close();

  // The preview's origin serves what a phone has in its bundle.
  const networkUrls = requestedUrls.filter((url) => !/^(blob|data|about):/.test(url));
  const getHost = (url) => new URL(url).host;
  expect(new Set(networkUrls.map(getHost))).toEqual(
    new Set([server.baseUrl, process.env.PREVIEW_URL].map(getHost)),
  );
  // The test's own API client connects to the server.
  const { hostname, port } = new URL(server.context.settings.databaseUrl);
  expect(connectedHosts).toEqual(new Set([`${hostname}:${port || 5432}`, getHost(server.baseUrl)]));

  const [tokenKey, token] = storage.find(([key]) => key.startsWith("secure:token."));
  expect(storage.filter((entry) => entry.join().includes(token)).map(([key]) => key)).toEqual([tokenKey]);
  expect([...requestedUrls, JSON.stringify(cookies)].join()).not.toContain(token);
});
