import { SERVER_ID_HEADER } from "@mantel/contract/addresses";
import { expect, test } from "vitest";
import { startSuiteServer } from "../../test/suite-server";

const server = await startSuiteServer();
const member = await server.createMember();

const savePublicUrl = (publicUrl) => server.admin.patch("/api/admin/server", { publicUrl });
const getPublicUrl = async () => (await member.get("/api/addresses")).body.publicUrl;

test.each(["/api/info", "/api/home", "/api/unknown"])("the response to %s names the server", async (url) => {
  const { id } = (await server.anonymous.get("/api/info")).body;

  expect((await server.app.inject({ url })).headers[SERVER_ID_HEADER]).toBe(id);
});

test.each([
  ["https://home.example.org/media/", "https://home.example.org/media"],
  [" Home.Example.org ", "https://home.example.org"],
  ["https://home.example.org/media/admin/server?tab=1", "https://home.example.org/media"],
  ["http://vpn.example.org:4780", "http://vpn.example.org:4780"],
  ["", null],
  [null, null],
])("members learn the public address %j as %j", async (input, expected) => {
  await savePublicUrl(input);

  expect(await getPublicUrl()).toBe(expected);
});

test.each(["ftp://example.org", "https://user:secret@example.org", "not an address"])(
  "the public address %j is refused",
  async (input) => {
    expect((await savePublicUrl(input)).status).toBe(400);
  },
);

test("renaming the server keeps its public address", async () => {
  await savePublicUrl("https://home.example.org");

  await server.admin.patch("/api/admin/server", { name: "Attic" });

  expect(await getPublicUrl()).toBe("https://home.example.org");
});

test("a server that listens on loopback has no LAN address", async () => {
  expect((await member.get("/api/addresses")).body.lanUrls).toEqual([]);
});
