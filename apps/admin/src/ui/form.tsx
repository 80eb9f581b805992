import { useState, type ReactNode } from "react";
import type { FieldError, FieldValues, Path, UseFormRegisterReturn, UseFormReturn } from "react-hook-form";
import type { ApiError } from "../api/client";
import { useAction } from "../api/queries";
import { Button } from "./button";
import { ErrorMessage } from "./fields";
import { Status } from "./row";

/** The props that connect a field of `fields.tsx` to the value `name` of `form`. */
export function bindField<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  name: Path<Input>,
): UseFormRegisterReturn & { error: FieldError | undefined } {
  return { ...form.register(name), error: form.getFieldState(name, form.formState).error };
}

interface FormProps<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  submitLabel: string;
  onSubmit: (values: Output) => Promise<unknown>;
  /** Without it, the form stays and says "Saved". */
  onSuccess?: () => void;
  /** The field that each of the server's error codes is about. Any other error appears above the buttons. */
  fieldsByErrorCode?: Record<string, Path<Input>>;
  /** Shown before the submit button. */
  secondaryAction?: ReactNode;
  /** Shown above the buttons. */
  notice?: ReactNode;
  children: ReactNode;
}

/** Validates, submits, and shows the server's refusal while keeping the input. */
export function Form<Input extends FieldValues, Output>(props: FormProps<Input, Output>): ReactNode {
  const {
    form,
    submitLabel,
    onSubmit,
    onSuccess,
    fieldsByErrorCode = {},
    secondaryAction,
    notice,
    children,
  } = props;
  const action = useAction();
  const [isSaved, setIsSaved] = useState(false);

  function showFieldError(error: ApiError): never {
    const name = fieldsByErrorCode[error.code];
    if (name) form.setError(name, { message: error.message }, { shouldFocus: true });
    throw error;
  }

  const submitForm = form.handleSubmit(async (values) => {
    setIsSaved(false);
    if (!(await action.run(() => onSubmit(values).catch(showFieldError)))) return;
    if (onSuccess) onSuccess();
    else setIsSaved(true);
  });

  return (
    <form
      className="stack"
      noValidate
      onSubmit={(event) => void submitForm(event)}
      onChange={() => setIsSaved(false)}
    >
      {children}
      <footer>
        {notice}
        {action.error && !fieldsByErrorCode[action.error.code] && <ErrorMessage error={action.error} />}
        <div className="actions">
          {secondaryAction}
          <Button type="submit" variant="primary" isPending={action.isPending}>
            {submitLabel}
          </Button>
        </div>
        {isSaved && <Status tone="success">Saved</Status>}
      </footer>
    </form>
  );
}
