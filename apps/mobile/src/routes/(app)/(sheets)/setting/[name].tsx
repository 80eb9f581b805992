import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ChoiceSheet } from "../../../../features/settings/choice-views";

export default function ChoiceRoute(): ReactNode {
  const { name } = useLocalSearchParams<{ name: string }>();
  return <ChoiceSheet name={name} />;
}
