import type { PluginSettings, SettingField } from "@mantel/contract/plugins";
import { z } from "zod";
import { HttpError } from "../http/errors";
import type { Plugin } from "./plugin";

function getFieldType({ type, writeOnly }: z.core.JSONSchema.BaseSchema): SettingField["type"] {
  if (writeOnly) return "secret";
  if (type === "number" || type === "integer") return "number";
  return type === "boolean" ? "boolean" : "text";
}

export function listSettingFields(plugin: Plugin, savedSettings: PluginSettings): SettingField[] {
  const { properties = {}, required = [] } = z.toJSONSchema(plugin.settingsSchema, {
    io: "input",
    unrepresentable: "any",
  });
  return Object.entries(properties).map(([name, property]) => {
    const schema = typeof property === "object" ? property : {};
    const type = getFieldType(schema);
    const value = savedSettings[name] ?? (schema.default as SettingField["value"] | undefined) ?? null;
    return {
      name,
      type,
      label: schema.title ?? name,
      description: schema.description ?? null,
      options: schema.enum?.map(String) ?? null,
      isRequired: required.includes(name),
      value: type === "secret" ? null : value,
      isSet: name in savedSettings,
    };
  });
}

export function listSecretEntries(
  plugin: Plugin,
  settings: PluginSettings,
): [string, PluginSettings[string]][] {
  const secretNames = listSettingFields(plugin, settings)
    .filter(({ type }) => type === "secret")
    .map(({ name }) => name);
  return Object.entries(settings).filter(([name]) => secretNames.includes(name));
}

/** Adds the saved secrets to `newSettings`, and validates the result. */
export function mergeSettings(
  plugin: Plugin,
  savedSettings: PluginSettings,
  newSettings: PluginSettings,
): PluginSettings {
  // Otherwise, whoever can edit the address could have a saved secret sent to an address of their own.
  const isSameAddress = newSettings.url === undefined || newSettings.url === savedSettings.url;
  const settings = {
    ...Object.fromEntries(isSameAddress ? listSecretEntries(plugin, savedSettings) : []),
    ...newSettings,
  };

  const issue = plugin.settingsSchema.safeParse(settings).error?.issues[0];
  if (!issue) return settings;
  const field = listSettingFields(plugin, settings).find(({ name }) => name === issue.path[0]);
  const problem = field && !field.isSet ? "Enter a value" : issue.message;
  throw new HttpError(400, "invalid_plugin_settings", `${field?.label ?? "Settings"}: ${problem}`);
}
