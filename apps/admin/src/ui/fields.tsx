import { CircleAlert, Eye, EyeOff, Search, TriangleAlert, type LucideIcon } from "lucide-react";
import { useId, useState, type ComponentProps, type ReactNode } from "react";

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

export function WarningMessage({ message }: { message: string }): ReactNode {
  return (
    <p className="warning" role="status">
      <TriangleAlert />
      {message}
    </p>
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

type InputProps = FieldProps & ComponentProps<"input">;

export function TextField({ label, hint, error, ...inputProps }: InputProps): ReactNode {
  return (
    <Field {...{ label, hint, error }}>{(controlProps) => <input {...controlProps} {...inputProps} />}</Field>
  );
}

export function UsernameField(inputProps: Omit<InputProps, "label">): ReactNode {
  return (
    <TextField
      label="Username"
      autoComplete="username"
      autoCapitalize="none"
      spellCheck={false}
      {...inputProps}
    />
  );
}

export function PasswordField({
  label = "Password",
  hint,
  error,
  ...inputProps
}: Partial<InputProps>): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <Field {...{ label, hint, error }}>
      {(controlProps) => (
        <div className="password">
          <input
            type={isVisible ? "text" : "password"}
            autoComplete="new-password"
            autoCapitalize="none"
            spellCheck={false}
            {...controlProps}
            {...inputProps}
          />
          <button
            type="button"
            aria-label={isVisible ? "Hide" : "Show"}
            onClick={() => setIsVisible(!isVisible)}
          >
            {isVisible ? <EyeOff /> : <Eye />}
          </button>
        </div>
      )}
    </Field>
  );
}

export function TextArea({
  label,
  hint,
  error,
  ...areaProps
}: FieldProps & ComponentProps<"textarea">): ReactNode {
  return (
    <Field {...{ label, hint, error }}>
      {(controlProps) => <textarea rows={5} {...controlProps} {...areaProps} />}
    </Field>
  );
}

export function SelectField({
  label,
  hint,
  ...selectProps
}: Omit<FieldProps, "error"> & ComponentProps<"select">): ReactNode {
  return (
    <Field {...{ label, hint }}>{(controlProps) => <select {...controlProps} {...selectProps} />}</Field>
  );
}

export function SearchField(inputProps: ComponentProps<"input">): ReactNode {
  return (
    <div className="search">
      <Search />
      <input type="search" aria-label="Search" placeholder="Search" maxLength={200} {...inputProps} />
    </div>
  );
}

export function Switch({ label, hint, ...inputProps }: Omit<InputProps, "error">): ReactNode {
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
  hint?: string;
}

export function Choice<Value extends string>({
  label,
  options,
  value,
  onChange,
  hint,
}: ChoiceProps<Value>): ReactNode {
  const name = useId();
  return (
    <fieldset className="field">
      <legend>{label}</legend>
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
      {hint && <p className="hint">{hint}</p>}
    </fieldset>
  );
}
