import { z } from "zod";

/** True for the server's own pages only. The slash keeps `http://nas:4780.example` from passing as `http://nas:4780`. */
export function isServerUrl(url: string, baseUrl: string): boolean {
  return z.url().safeParse(url).success && new URL(url).href.startsWith(new URL(`${baseUrl}/`).href);
}
