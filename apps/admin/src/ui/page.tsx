import { ChevronLeft } from "lucide-react";
import type { ReactNode } from "react";
import { Link } from "wouter";

interface PageProps {
  title: string;
  description?: string;
  parent?: { label: string; href: string };
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, description, parent, actions, children }: PageProps): ReactNode {
  return (
    <div className="page">
      <title>{`${title} · Mantel`}</title>
      {parent && (
        <Link className="back" href={parent.href}>
          <ChevronLeft />
          {parent.label}
        </Link>
      )}
      <header>
        <h1>{title}</h1>
        {actions && <div className="actions">{actions}</div>}
        {description && <p className="secondary">{description}</p>}
      </header>
      {children}
    </div>
  );
}

export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <section aria-label={title}>
      <header>
        <h2 className="overline">{title}</h2>
        {action}
      </header>
      {children}
    </section>
  );
}
