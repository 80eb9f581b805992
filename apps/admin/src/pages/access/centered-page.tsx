import type { ReactNode } from "react";
import { Logo } from "../../ui/logo";

interface CenteredPageProps {
  overline?: string;
  title: string;
  description: string;
  children: ReactNode;
}

export function CenteredPage({ overline, title, description, children }: CenteredPageProps): ReactNode {
  return (
    <main className="centered">
      <div className="stack">
        <Logo />
        <header>
          {overline && <p className="overline">{overline}</p>}
          <h1>{title}</h1>
          <p className="secondary">{description}</p>
        </header>
        {children}
      </div>
    </main>
  );
}
