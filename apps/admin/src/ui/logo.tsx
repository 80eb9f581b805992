import type { ReactNode } from "react";
import logoUrl from "./logo.svg";

export function Logo(): ReactNode {
  return (
    <span className="logo">
      <img alt="" src={logoUrl} />
      Mantel
    </span>
  );
}
