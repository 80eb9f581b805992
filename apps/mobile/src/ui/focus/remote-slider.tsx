import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { Pressable, type PressableProps } from "../pressable";
import { FocusGuide } from "./focus-guide";
import { getHorizontalStep, useRemoteKeys } from "./use-remote-keys";

const COMMIT_DELAY_MS = 800;
/** The step grows by its own size after each run of this many keys, so that a held key crosses a film. */
const ACCELERATION_KEY_COUNT = 8;

interface RemoteSliderProps extends Omit<PressableProps, "role"> {
  value: number;
  /** The value that lies `stepCount` steps to the right of `value`. */
  addSteps: (value: number, stepCount: number) => number;
  onPreview: (value: number) => void;
  onCommit: (value: number) => void;
  onSelect?: () => void;
}

/** Left and right preview a value. Select, leaving the slider or a pause in the keys commits it. */
export function RemoteSlider({
  value,
  addSteps,
  onPreview,
  onCommit,
  onSelect,
  ...props
}: RemoteSliderProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const [preview, setPreview] = useState<{ value: number; keyCount: number } | null>(null);

  function commitPreview(): void {
    setPreview(null);
    if (preview) onCommit(preview.value);
  }

  useRemoteKeys((key) => {
    const step = getHorizontalStep(key);
    if (!isFocused || step === 0) return;
    const keyCount = (preview?.keyCount ?? 0) + 1;
    const nextValue = addSteps(preview?.value ?? value, step * Math.ceil(keyCount / ACCELERATION_KEY_COUNT));
    setPreview({ value: nextValue, keyCount });
    onPreview(nextValue);
  });

  const handleTimeout = useEffectEvent(commitPreview);
  useEffect(() => {
    if (!preview) return;
    const timer = setTimeout(() => handleTimeout(), COMMIT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [preview]);

  return (
    <FocusGuide trapFocusLeft trapFocusRight>
      <Pressable
        {...props}
        role="slider"
        focusEffect="none"
        onPress={preview ? commitPreview : onSelect}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          commitPreview();
        }}
      />
    </FocusGuide>
  );
}
