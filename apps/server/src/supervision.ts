export const STOP_SIGNALS = ["SIGINT", "SIGTERM"] as const;

/** The launcher sets it for its child. It sends the child each stop signal, and exits at the child's message. */
export const SUPERVISION_VARIABLE = "MANTEL_SUPERVISED";
