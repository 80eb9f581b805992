import { useAtomValue } from "jotai";
import { useState, type ReactNode } from "react";
import { useAccount } from "../../data/account-provider";
import { Button } from "../../ui/button";
import { goBack } from "../../ui/navigation";
import { Sheet } from "../../ui/sheet";
import { useToast } from "../../ui/toast";
import { PasswordCheck } from "./password-check";
import { PinCheck } from "./pin-check";
import { PinPad } from "./pin-pad";

/** Asks for a new PIN twice. */
function NewPinPad({ onChoose }: { onChoose: (pin: string) => void }): ReactNode {
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);

  function acceptPin(pin: string): void {
    if (pin === firstPin) return onChoose(pin);
    setHasMismatch(firstPin !== null);
    setFirstPin(firstPin === null ? pin : null);
  }

  return (
    <PinPad
      prompt={firstPin === null ? "Choose a new PIN" : "Enter it once more"}
      error={hasMismatch ? "Those didn’t match. Start again." : null}
      onComplete={acceptPin}
    />
  );
}

/** Sets, changes or removes the active account's PIN. The current PIN or the password comes first. */
export function PinSheet(): ReactNode {
  const { pinStore } = useAccount();
  const showToast = useToast();
  const [hadPin] = useState(useAtomValue(pinStore.isSetAtom));
  const [isVerified, setIsVerified] = useState(!hadPin);
  const [isUsingPassword, setIsUsingPassword] = useState(false);

  function verifyPin(pin: string): boolean {
    const isCorrect = pinStore.verify(pin);
    setIsVerified(isCorrect);
    return isCorrect;
  }

  function savePin(pin: string | null): void {
    pinStore.set(pin);
    goBack();
    showToast({ message: pin === null ? "PIN turned off" : "PIN saved" });
  }

  return (
    <Sheet
      title={hadPin ? "Change PIN" : "Set a PIN"}
      subtitle={hadPin ? undefined : "Needed to open your account on this device"}
    >
      {isVerified && <NewPinPad onChoose={savePin} />}
      {isVerified && hadPin && (
        <Button label="Turn off PIN" variant="danger" size="medium" onPress={() => savePin(null)} />
      )}
      {!isVerified && isUsingPassword && <PasswordCheck onVerified={() => setIsVerified(true)} />}
      {!isVerified && !isUsingPassword && (
        <>
          <PinCheck pinStore={pinStore} prompt="Enter your current PIN" onSubmit={verifyPin} />
          <Button label="Use password instead" variant="text" onPress={() => setIsUsingPassword(true)} />
        </>
      )}
    </Sheet>
  );
}
