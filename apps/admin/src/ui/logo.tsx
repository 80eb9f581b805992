import type { ReactNode } from "react";

export function Logo(): ReactNode {
  return (
    <span className="logo">
      <svg viewBox="0 0 26 26" aria-hidden>
        <rect x="3" y="4" width="6.4" height="12.4" rx="1.2" />
        <rect x="10.8" y="7" width="2.8" height="9.4" rx="1" />
        <circle cx="19.2" cy="12.2" r="4.2" />
        <rect y="17.8" width="26" height="2.4" rx="1.2" />
        <rect x="3.6" y="19" width="2.4" height="5" rx="1" />
        <rect x="20" y="19" width="2.4" height="5" rx="1" />
      </svg>
      Mantel
    </span>
  );
}
