import { constants } from "node:fs";
import path from "node:path";
import type { ItemKind } from "@mantel/contract/items";
import { z } from "zod";
import { runExternalRead } from "../../../storage/external-reads";
import { access } from "../../../storage/media-file-system";
import type { Plugin, PluginContext } from "../../plugin";
import { createServiceClient, type ServiceClient } from "../service-client";
import { serviceUrlSchema } from "../service-settings";
import { fetchFeed } from "./feed";
import { createFileStem, importFile } from "./import-file";
import { searchCatalog } from "./search";

const directorySchema = z
  .string()
  .trim()
  .refine((directory) => path.isAbsolute(directory), "Enter a full path, such as /media/books/new")
  .optional();

const settingsSchema = z
  .object({
    url: serviceUrlSchema.meta({
      title: "Catalog address",
      description: "Such as http://nas:8080/opds. It stays hidden, as it can hold a key.",
      writeOnly: true,
    }),
    username: z.string().optional().meta({ title: "Username" }),
    password: z.string().optional().meta({ title: "Password", writeOnly: true }),
    booksDirectory: directorySchema.meta({
      title: "Import folder for books",
      description: "Inside a books library. Mantel saves downloads there.",
    }),
    comicsDirectory: directorySchema.meta({
      title: "Import folder for comics",
      description: "Inside a comics library.",
    }),
  })
  .refine(
    (settings) => settings.booksDirectory ?? settings.comicsDirectory,
    "Enter an import folder for books, for comics or for both",
  );
type Settings = z.infer<typeof settingsSchema>;

function getImportDirectory(settings: Settings, kind: ItemKind): string | undefined {
  return { ebook: settings.booksDirectory, comic: settings.comicsDirectory }[kind as string];
}

function createClient({ settings, abortSignal }: PluginContext<Settings>): ServiceClient {
  const { url, username, password = "" } = settings;
  const headers: Record<string, string> = username
    ? { authorization: `Basic ${Buffer.from(`${username}:${password}`).toString("base64")}` }
    : {};
  return createServiceClient(url, headers, abortSignal);
}

export const opdsPlugin: Plugin<Settings> = {
  id: "opds",
  name: "OPDS",
  description: "Downloads requested books and comics from calibre, Komga, Kavita or another catalog.",
  settingsSchema,

  async testConnection(context) {
    const { url, booksDirectory, comicsDirectory } = context.settings;
    const directories = [booksDirectory, comicsDirectory].filter((directory) => directory !== undefined);
    for (const directory of directories) {
      await access(directory, constants.W_OK).catch(({ code }: NodeJS.ErrnoException) => {
        throw new Error(`Mantel can’t write to ${directory} (${code})`);
      });
    }
    return (await fetchFeed(createClient(context), url)).title || "An OPDS catalog";
  },

  acquisition: {
    listKinds: (settings) =>
      (["ebook", "comic"] as const).filter((kind) => getImportDirectory(settings, kind)),

    async searchTitles(context, kind, query) {
      const publications = await searchCatalog(createClient(context), context.settings.url, kind, query);
      return publications.map(({ id, title, author }) => ({ id, title, creator: author }));
    },

    async startDownload(context, { kind, title, candidateId }, reportPercent) {
      const client = createClient(context);
      const directory = getImportDirectory(context.settings, kind);
      if (!directory) throw new Error(`It has no import folder for the kind ${kind}`);
      const publication = (await searchCatalog(client, context.settings.url, kind, title)).find(
        ({ id }) => id === candidateId,
      );
      if (!publication) throw new Error("The catalog no longer has this title");

      const { author, extension, downloadUrl } = publication;
      const stem = createFileStem(
        author && kind === "ebook" ? `${author} - ${publication.title}` : publication.title,
      );
      const response = await client.sendRequest(downloadUrl);
      return runExternalRead(directory, () =>
        importFile(response, { directory, stem, extension }, reportPercent),
      );
    },

    // `startDownload` returns only once the file is saved.
    getStatus: () => Promise.resolve({ state: "imported" }),
  },
};
