import { Redirect, router } from "expo-router";
import type { ReactNode } from "react";
import { ListRow } from "../../ui/list";
import { OptionSheet } from "../../ui/menu";
import { useChoices, type ChoiceName } from "./choices";

export function ChoiceRow({ name }: { name: ChoiceName }): ReactNode {
  const { title, icon, options } = useChoices()[name];
  const value = options.find(({ isSelected }) => isSelected)?.label;
  return <ListRow title={title} icon={icon} value={value} onPress={() => router.push(`/setting/${name}`)} />;
}

export function ChoiceSheet({ name }: { name: string }): ReactNode {
  const choice = new Map(Object.entries(useChoices())).get(name);
  return choice ? <OptionSheet {...choice} /> : <Redirect href="/settings" />;
}
