import type { Item } from "@mantel/contract/items";
import { ImageOff, type LucideIcon } from "lucide-react";
import type { ReactNode } from "react";
import { BASE_URL } from "../api/client";

interface RowProps {
  leading?: ReactNode;
  title: ReactNode;
  subtitle?: ReactNode;
  /** Below the subtitle. */
  detail?: ReactNode;
  /** Buttons or a status, at the row's end. */
  children?: ReactNode;
}

/** An entry of a `<ul className="card">`. */
export function Row({ leading, title, subtitle, detail, children }: RowProps): ReactNode {
  return (
    <li className="row">
      {leading}
      <div className="grow">
        <div className="row-title">{title}</div>
        {subtitle && <div className="hint">{subtitle}</div>}
        {detail}
      </div>
      {children && <div className="actions">{children}</div>}
    </li>
  );
}

export function IconTile({ icon: Icon }: { icon: LucideIcon }): ReactNode {
  return (
    <span className="tile">
      <Icon />
    </span>
  );
}

export function Cover({ item, isLarge }: { item: Item; isLarge?: boolean }): ReactNode {
  const url = item.artworkUrl ?? item.backdropUrl;
  return (
    <span className={isLarge ? "cover large" : "cover"}>
      {url ? (
        <img alt="" loading="lazy" src={`${BASE_URL}${url}&width=${isLarge ? 320 : 120}`} />
      ) : (
        <ImageOff />
      )}
    </span>
  );
}

export type Tone = "success" | "info" | "accent" | "danger" | "neutral";

export function Status({ tone, children }: { tone: Tone; children: ReactNode }): ReactNode {
  return <span className={`status ${tone}`}>{children}</span>;
}
