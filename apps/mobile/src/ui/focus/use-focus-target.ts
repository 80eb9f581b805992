import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { useFocusManager, type FocusPriority, type FocusTarget } from "./focus-manager";

interface FocusTargetHandle {
  /** False while another route covers the control. */
  isFocusable: boolean;
  recordFocus: () => void;
  confirmFocus: () => void;
}

/** Makes a control known to the focus manager while its route is on top. `requestFocus` is read once. */
export function useFocusTarget(priority: FocusPriority, requestFocus: () => void): FocusTargetHandle {
  const manager = useFocusManager();
  const isFocusable = useIsFocused();
  const [target] = useState<FocusTarget>(() => ({ priority, lastUse: 0, requestFocus }));

  useEffect(() => void Object.assign(target, { priority }), [target, priority]);
  useEffect(() => (isFocusable ? manager.addTarget(target) : undefined), [manager, target, isFocusable]);

  return {
    isFocusable,
    recordFocus: () => isFocusable && manager.recordFocus(target),
    confirmFocus: () => manager.confirmFocus(),
  };
}
