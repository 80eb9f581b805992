import type { LucideIcon } from "lucide-react";
import type { ReactNode } from "react";

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  isFailure?: boolean;
  action?: ReactNode;
}

export function EmptyState({ icon: Icon, title, message, isFailure, action }: EmptyStateProps): ReactNode {
  return (
    <div className="empty" role={isFailure ? "alert" : undefined}>
      <div className={isFailure ? "shelf failure" : "shelf"}>
        <span>
          <Icon />
        </span>
        <span />
        <span />
      </div>
      <h2>{title}</h2>
      <p className="secondary">{message}</p>
      {action}
    </div>
  );
}
