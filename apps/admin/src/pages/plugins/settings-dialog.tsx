import type { PluginDescription, PluginSettings, SettingField } from "@mantel/contract/plugins";
import { useState, type ReactNode } from "react";
import { useForm, type UseFormRegisterReturn } from "react-hook-form";
import { sendRequest } from "../../api/client";
import { useAction } from "../../api/queries";
import { Button } from "../../ui/button";
import { Dialog } from "../../ui/dialog";
import { ErrorMessage, PasswordField, SelectField, Switch, TextField } from "../../ui/fields";
import { Form } from "../../ui/form";
import { Status } from "../../ui/row";

function SettingControl({
  field,
  registration,
}: {
  field: SettingField;
  registration: UseFormRegisterReturn;
}): ReactNode {
  const { type, label, description, options, isRequired, isSet } = field;
  const props = { label, hint: description ?? undefined, ...registration };
  if (type === "boolean") return <Switch {...props} />;
  if (options) {
    return (
      <SelectField {...props}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </SelectField>
    );
  }
  const inputProps = { ...props, label: isRequired ? label : `${label} (optional)` };
  if (type === "secret") return <PasswordField {...inputProps} placeholder={isSet ? "Saved" : undefined} />;
  return (
    <TextField {...inputProps} type={type} autoComplete="off" autoCapitalize="none" spellCheck={false} />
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
    const request = createRequest(fields, form.getValues());
    const { message } = await sendRequest<{ message: string }>("POST", `${path}/test`, request);
    setTestResult(message);
  }

  async function turnPluginOff(): Promise<void> {
    setTestResult(undefined);
    if (await action.run(() => sendRequest("DELETE", path))) onClose();
  }

  return (
    <Dialog title={name} onClose={onClose}>
      <Form
        form={form}
        submitLabel={status === "off" ? "Turn on" : "Save"}
        onSubmit={(values) => sendRequest("PUT", path, createRequest(fields, values))}
        onSuccess={onClose}
        notice={
          testResult ? (
            <Status tone="success">Connected to {testResult}</Status>
          ) : (
            <ErrorMessage error={action.error} />
          )
        }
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
      </Form>
    </Dialog>
  );
}
