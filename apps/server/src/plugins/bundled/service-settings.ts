import { z } from "zod";

export const serviceUrlSchema = z
  .url({ protocol: /^https?$/, error: "Enter an address such as http://nas:8080" })
  .refine((url) => !/^\w+:\/\/[^/]*@/.test(url), "Leave the username and password out of the address");

const apiKeySchema = z
  .string()
  .trim()
  .regex(/^[\w.~+/=-]+$/, "Paste the key as the application shows it");

export interface ServiceSettings {
  url: string;
  apiKey: string;
}

/** The settings of an application that takes an API key. `hints` appear below their fields. */
export function createServiceSettingsSchema(
  hints: ServiceSettings,
): z.ZodObject<{ url: z.ZodURL; apiKey: z.ZodString }> {
  return z.object({
    url: serviceUrlSchema.meta({ title: "Address", description: hints.url }),
    apiKey: apiKeySchema.meta({ title: "API key", description: hints.apiKey, writeOnly: true }),
  });
}
