import { useEffect, useState, type ReactNode } from "react";
import { ErrorMessage } from "./fields";

const TOAST_DURATION_MS = 8000;

/** For the failure of a button that has no room for a message beside it. */
export function ErrorToast({ error }: { error: Error | undefined }): ReactNode {
  const [expiredError, setExpiredError] = useState<Error>();
  useEffect(() => {
    const timer = setTimeout(() => setExpiredError(error), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [error]);
  if (!error || error === expiredError) return null;
  return (
    <div className="toast">
      <ErrorMessage error={error} />
    </div>
  );
}
