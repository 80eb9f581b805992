import { useAtomValue } from "jotai";
import { type ReactNode } from "react";
import { MAXIMUM_PIN_ATTEMPT_COUNT, type PinStore } from "../../data/pin-store";
import { formatCount } from "../../items/item-text";
import { usePlatform } from "../../platform/context";
import { Text } from "../../ui/text";
import { PinPad } from "./pin-pad";

interface PinCheckProps {
  pinStore: PinStore;
  prompt: string;
  /** Returns whether the PIN was right. */
  onSubmit: (pin: string) => boolean;
}

/** Asks for an account's PIN, and says how many attempts are left. */
export function PinCheck({ pinStore, prompt, onSubmit }: PinCheckProps): ReactNode {
  const { haptics } = usePlatform();
  const remainingCount = useAtomValue(pinStore.remainingAttemptCountAtom);
  if (remainingCount <= 0) {
    return (
      <Text role="alert" color="danger" align="center">
        Too many wrong PINs. Use the password to continue.
      </Text>
    );
  }
  const hasFailed = remainingCount < MAXIMUM_PIN_ATTEMPT_COUNT;
  return (
    <PinPad
      prompt={prompt}
      error={hasFailed ? `Wrong PIN. ${formatCount(remainingCount, ["try", "tries"])} left.` : null}
      onComplete={(pin) => {
        if (!onSubmit(pin)) haptics.signalError();
      }}
    />
  );
}
