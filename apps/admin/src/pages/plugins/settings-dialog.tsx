import type { PluginDescription, PluginSettings, SettingField } from "@mantel/contract/plugins";
import { useState, type ReactNode } from "react";
import { useForm, type UseFormRegisterReturn } from "react-hook-form";
import { sendRequest } from "../../api/client";
import { useAction } from "../../api/queries";
import { Button } from "../../ui/button";
import { Dialog } from "../../ui/dialog";
import { ErrorMessage, Switch, TextField } from "../../ui/fields";
import { Form } from "../../ui/form";
import { Status } from "../../ui/row";

const INPUT_TYPES = { text: "text", secret: "password", number: "number" };

function SettingControl({
  field,
  registration,
}: {
  field: SettingField;
  registration: UseFormRegisterReturn;
}): ReactNode {
  const { type, label, description, options, isRequired, isSet } = field;
  if (type === "boolean") return <Switch label={label} hint={description ?? undefined} {...registration} />;
  if (options) {
    return (
      <label className="field">
        <span className="hint">{label}</span>
        <select {...registration}>
          {options.map((option) => (
            <option key={option}>{option}</option>
          ))}
        </select>
      </label>
    );
  }
  return (
    <TextField
      label={isRequired ? label : `${label} (optional)`}
      hint={description ?? undefined}
      type={INPUT_TYPES[type]}
      placeholder={type === "secret" && isSet ? "Saved" : undefined}
      autoComplete={type === "secret" ? "new-password" : "off"}
      autoCapitalize="none"
      {...registration}
    />
  );
}

/** An empty control is left out, which gives a setting its default and keeps a saved secret. */
function createRequest(fields: SettingField[], values: PluginSettings): { settings: PluginSettings } {
  const entries = fields.flatMap(({ name, type }): [string, PluginSettings[string]][] => {
    const value = values[name] ?? "";
    return value === "" ? [] : [[name, type === "number" ? Number(value) : value]];
  });
  return { settings: Object.fromEntries(entries) };
}

export function SettingsDialog({
  plugin,
  onClose,
}: {
  plugin: PluginDescription;
  onClose: () => void;
}): ReactNode {
  const { id, name, fields, status } = plugin;
  const path = `/api/admin/plugins/${id}`;
  const form = useForm<PluginSettings>({
    defaultValues: Object.fromEntries(
      fields.map((field) => [field.name, field.value ?? (field.type === "boolean" ? false : "")]),
    ),
  });
  const [testResult, setTestResult] = useState<string>();
  const action = useAction();

  async function testConnection(): Promise<void> {
    setTestResult(undefined);
    setTestResult(
      (
        await sendRequest<{ message: string }>(
          "POST",
          `${path}/test`,
          createRequest(fields, form.getValues()),
        )
      ).message,
    );
  }

  async function turnPluginOff(): Promise<void> {
    if (await action.run(() => sendRequest("DELETE", path))) onClose();
  }

  return (
    <Dialog title={name} onClose={onClose}>
      <Form
        form={form}
        submitLabel={status === "off" ? "Turn on" : "Save"}
        onSubmit={(values) => sendRequest("PUT", path, createRequest(fields, values))}
        onSuccess={onClose}
        secondaryAction={
          <Button isPending={action.isPending} onClick={() => void action.run(testConnection)}>
            Test connection
          </Button>
        }
      >
        {fields.map((field) => (
          <SettingControl key={field.name} field={field} registration={form.register(field.name)} />
        ))}
        {status !== "off" && (
          <div>
            <Button variant="text" onClick={() => void turnPluginOff()}>
              Turn off and forget these settings
            </Button>
          </div>
        )}
        {testResult && <Status tone="success">Connected to {testResult}</Status>}
        <ErrorMessage error={action.error} />
      </Form>
    </Dialog>
  );
}
