import { LoaderCircle, type LucideIcon } from "lucide-react";
import type { ComponentProps, ReactNode } from "react";

interface ButtonProps extends ComponentProps<"button"> {
  variant?: "primary" | "secondary" | "danger" | "text";
  icon?: LucideIcon;
  isPending?: boolean;
}

export function Button({
  variant = "secondary",
  icon: Icon,
  isPending,
  disabled,
  children,
  ...props
}: ButtonProps): ReactNode {
  return (
    <button
      type="button"
      className={`button ${variant}`}
      disabled={disabled || isPending}
      aria-busy={isPending}
      {...props}
    >
      {isPending ? <LoaderCircle className="spinning" /> : Icon && <Icon />}
      {children}
    </button>
  );
}

export function IconButton({
  label,
  icon: Icon,
  ...props
}: ComponentProps<"button"> & { label: string; icon: LucideIcon }): ReactNode {
  return (
    <button type="button" className="button secondary round" aria-label={label} title={label} {...props}>
      <Icon />
    </button>
  );
}
