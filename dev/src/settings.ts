import { StartupError } from "@mantel/server/startup-error";
import { z } from "zod";

const DEFAULT_DATABASE_NAME = "mantel_dev";

const portSchema = z.coerce.number().int().min(1).max(65_535);

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  HOST: z.string().default("127.0.0.1"),
  PORT: portSchema.default(4780),
  PREVIEW_PORT: portSchema.default(4781),
  METRO_PORT: portSchema.default(8081),
});

export interface DevSettings {
  databaseName: string;
  host: string;
  ports: Record<"PORT" | "PREVIEW_PORT" | "METRO_PORT", number>;
}

export function readDevSettings(environment: Record<string, string | undefined>): DevSettings {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== "");
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (error) {
    throw new StartupError(
      error.issues.map(({ path, message }) => `${path.join()} is invalid: ${message}.`).join(" "),
    );
  }
  const { DATABASE_URL: databaseUrl, HOST: host, ...ports } = data;
  const urlDatabaseName = databaseUrl ? new URL(databaseUrl).pathname.slice(1) : "";
  const isMaintenanceDatabase = ["", "postgres"].includes(urlDatabaseName);
  return { databaseName: isMaintenanceDatabase ? DEFAULT_DATABASE_NAME : urlDatabaseName, host, ports };
}
