import { CircleAlert, type LucideIcon } from "lucide-react";
import { useId, type ComponentProps, type ReactNode } from "react";

export function ErrorMessage({
  error,
  id,
}: {
  error: { message?: string } | undefined;
  id?: string;
}): ReactNode {
  return (
    error && (
      <p className="error" role="alert" id={id}>
        <CircleAlert />
        {error.message}
      </p>
    )
  );
}

interface FieldProps {
  label: string;
  hint?: string;
  error?: { message?: string };
}

interface ControlProps {
  id: string;
  "aria-invalid": boolean;
  "aria-describedby": string;
}

function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: (props: ControlProps) => ReactNode }): ReactNode {
  const id = useId();
  const descriptionId = `${id}-description`;
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      {children({ id, "aria-invalid": error !== undefined, "aria-describedby": descriptionId })}
      <ErrorMessage error={error} id={descriptionId} />
      {hint && !error && (
        <p className="hint" id={descriptionId}>
          {hint}
        </p>
      )}
    </div>
  );
}

export function TextField({
  label,
  hint,
  error,
  ...inputProps
}: FieldProps & ComponentProps<"input">): ReactNode {
  return (
    <Field {...{ label, hint, error }}>{(controlProps) => <input {...controlProps} {...inputProps} />}</Field>
  );
}

export function TextArea({
  label,
  hint,
  error,
  ...inputProps
}: FieldProps & ComponentProps<"textarea">): ReactNode {
  return (
    <Field {...{ label, hint, error }}>
      {(controlProps) => <textarea rows={5} {...controlProps} {...inputProps} />}
    </Field>
  );
}

export function Switch({ label, hint, ...inputProps }: FieldProps & ComponentProps<"input">): ReactNode {
  return (
    <label className="switch">
      <span className="grow">
        {label}
        {hint && <span className="hint">{hint}</span>}
      </span>
      <input type="checkbox" role="switch" {...inputProps} />
    </label>
  );
}

interface ChoiceProps<Value> {
  label: string;
  options: { value: Value; label: string; icon?: LucideIcon }[];
  value: Value;
  onChange: (value: Value) => void;
  hidesLabel?: boolean;
}

export function Choice<Value extends string>({
  label,
  options,
  value,
  onChange,
  hidesLabel,
}: ChoiceProps<Value>): ReactNode {
  const name = useId();
  return (
    <fieldset className="field" aria-label={label}>
      {!hidesLabel && <legend>{label}</legend>}
      <div className="chips">
        {options.map(({ icon: Icon, ...option }) => (
          <label key={option.value} className="chip">
            <input
              type="radio"
              name={name}
              checked={option.value === value}
              onChange={() => onChange(option.value)}
            />
            {Icon && <Icon />}
            {option.label}
          </label>
        ))}
      </div>
    </fieldset>
  );
}
