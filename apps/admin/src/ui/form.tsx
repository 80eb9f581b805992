import type { ReactNode } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { useAction } from "../api/queries";
import { Button } from "./button";
import { ErrorMessage } from "./fields";

interface FormProps<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  submitLabel: string;
  onSubmit: (values: Output) => Promise<unknown>;
  onSuccess?: () => void;
  /** Shown before the submit button. */
  secondaryAction?: ReactNode;
  children: ReactNode;
}

/** Validates, submits, and shows the server's refusal above the button while keeping the input. */
export function Form<Input extends FieldValues, Output>(props: FormProps<Input, Output>): ReactNode {
  const { form, submitLabel, onSubmit, onSuccess, secondaryAction, children } = props;
  const action = useAction();
  const submitForm = form.handleSubmit(async (values) => {
    if (await action.run(() => onSubmit(values))) onSuccess?.();
  });
  return (
    <form className="stack" noValidate onSubmit={(event) => void submitForm(event)}>
      {children}
      <ErrorMessage error={action.error} />
      <footer>
        {secondaryAction}
        <Button type="submit" variant="primary" isPending={action.isPending}>
          {submitLabel}
        </Button>
      </footer>
    </form>
  );
}
