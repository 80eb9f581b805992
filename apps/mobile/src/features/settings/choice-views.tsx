import { Redirect, router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { ListRow, RadioRow } from "../../ui/list";
import { goBack } from "../../ui/navigation";
import { Sheet } from "../../ui/sheet";
import { useChoices, type ChoiceName } from "./choices";

export function ChoiceRow({ name }: { name: ChoiceName }): ReactNode {
  const { title, icon, options } = useChoices()[name];
  const value = options.find(({ isSelected }) => isSelected)?.label;
  return <ListRow title={title} icon={icon} value={value} onPress={() => router.push(`/setting/${name}`)} />;
}

export function ChoiceSheet({ name }: { name: string }): ReactNode {
  const choice = new Map(Object.entries(useChoices())).get(name);
  if (!choice) return <Redirect href="/settings" />;
  return (
    <Sheet title={choice.title}>
      <View role="radiogroup" aria-label={choice.title}>
        {choice.options.map(({ label, description, isSelected, select }) => (
          <RadioRow
            key={label}
            isFlush
            isSelected={isSelected}
            title={label}
            subtitle={description}
            onPress={() => {
              select();
              goBack();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
