import { zodResolver } from "@hookform/resolvers/zod";
import { changePasswordRequestSchema } from "@mantel/contract/accounts";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { putPassword } from "../../api/accounts";
import { ApiError, getErrorMessage } from "../../api/errors";
import { useAccount } from "../../data/account-provider";
import { SheetButtons } from "../../ui/confirmation-sheet";
import { goBack } from "../../ui/navigation";
import { Sheet } from "../../ui/sheet";
import { FieldError, FormField } from "../../ui/text-field";
import { useToast } from "../../ui/toast";

const formSchema = changePasswordRequestSchema
  .extend({ repeatedPassword: z.string() })
  .refine(({ newPassword, repeatedPassword }) => newPassword === repeatedPassword, {
    path: ["repeatedPassword"],
    message: "The two passwords differ",
  });
type PasswordForm = z.infer<typeof formSchema>;

const FIELDS = [
  { name: "currentPassword", label: "Current password", autoComplete: "current-password" },
  { name: "newPassword", label: "New password", autoComplete: "new-password" },
  { name: "repeatedPassword", label: "Repeat new password", autoComplete: "new-password" },
] as const;

export function PasswordSheet(): ReactNode {
  const { client, invalidateQueries } = useAccount();
  const showToast = useToast();
  const form = useForm<PasswordForm>({
    resolver: zodResolver(formSchema),
    defaultValues: { currentPassword: "", newPassword: "", repeatedPassword: "" },
  });
  const { errors, isSubmitting } = form.formState;

  async function changePassword({ currentPassword, newPassword }: PasswordForm): Promise<void> {
    try {
      await client.send(putPassword({ currentPassword, newPassword }));
    } catch (error) {
      const isWrongPassword = error instanceof ApiError && error.code === "wrong_password";
      return form.setError(isWrongPassword ? "currentPassword" : "root", { message: getErrorMessage(error) });
    }
    // The change ended this login's signed URLs. Other screens refetch theirs when they gain focus.
    invalidateQueries();
    goBack();
    showToast({ message: "Password changed" });
  }
  const submit = (): void => void form.handleSubmit(changePassword)();

  return (
    <Sheet
      title="Change password"
      subtitle="Your other devices will need the new one"
      footer={<SheetButtons label="Save" isLoading={isSubmitting} onPress={submit} />}
    >
      {FIELDS.map(({ name, ...inputProps }, index) => {
        const nextName = FIELDS[index + 1]?.name;
        return (
          <FormField
            {...inputProps}
            key={name}
            control={form.control}
            name={name}
            onSubmitEditing={nextName ? () => form.setFocus(nextName) : submit}
            secureTextEntry
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint={nextName ? "next" : "done"}
            submitBehavior="submit"
          />
        );
      })}
      <FieldError message={errors.root?.message} />
    </Sheet>
  );
}
