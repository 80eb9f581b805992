import type { User } from "@mantel/contract/accounts";
import type { LucideIcon } from "lucide-react";
import type { ReactNode } from "react";
import { Link } from "wouter";
import { formatPaths } from "./format";

interface RowProps {
  leading?: ReactNode;
  title: string;
  /** A path is shown whole, while any other title is cut after two lines. */
  isPath?: boolean;
  /** Either makes the whole row pressable. */
  href?: string;
  onClick?: () => void;
  subtitle?: ReactNode;
  /** Below the subtitle. */
  detail?: ReactNode;
  /** Buttons or a status, at the row's end. */
  children?: ReactNode;
}

function RowTitle({ title, isPath, href, onClick }: RowProps): ReactNode {
  const text = (
    <span className={isPath ? "row-title" : "row-title clamped"}>
      {isPath ? formatPaths([title]) : title}
    </span>
  );
  if (href)
    return (
      <Link className="row-link" href={href}>
        {text}
      </Link>
    );
  if (onClick)
    return (
      <button type="button" className="row-link" onClick={onClick}>
        {text}
      </button>
    );
  return text;
}

/** An entry of a `<ul className="card">`. */
export function Row({ leading, subtitle, detail, children, ...titleProps }: RowProps): ReactNode {
  return (
    <li className="row">
      {leading}
      <div className="grow">
        <RowTitle {...titleProps} />
        {subtitle && <div className="hint">{subtitle}</div>}
        {detail}
      </div>
      {children && <div className="actions">{children}</div>}
    </li>
  );
}

/** Stands where a short list has no entries. */
export function EmptyRow({ children }: { children: ReactNode }): ReactNode {
  return <p className="card row hint">{children}</p>;
}

export function Avatar({ user }: { user: User }): ReactNode {
  return (
    <span className={user.isAdmin ? "avatar" : "avatar member"} aria-hidden>
      {[...user.username][0]}
    </span>
  );
}

export function IconTile({ icon: Icon }: { icon: LucideIcon }): ReactNode {
  return (
    <span className="tile">
      <Icon />
    </span>
  );
}

export type Tone = "success" | "info" | "accent" | "danger" | "neutral";

export function Status({ tone, children }: { tone: Tone; children: ReactNode }): ReactNode {
  return <span className={`status ${tone}`}>{children}</span>;
}
