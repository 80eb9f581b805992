import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { ListRow, RadioRow } from "./list";
import { goBack } from "./navigation";
import { Sheet } from "./sheet";

export interface MenuAction {
  label: string;
  icon: LucideIcon;
  tone?: "danger";
  /** Runs after the sheet has been told to close. */
  onPress: () => void;
}

export interface MenuOption {
  label: string;
  description?: string;
  isSelected: boolean;
  select: () => void;
}

/** The rows of a sheet that closes when one is pressed. */
export function ActionMenu({ actions }: { actions: MenuAction[] }): ReactNode {
  return (
    <View>
      {actions.map(({ label, icon, tone, onPress }) => (
        <ListRow
          key={label}
          isFlush
          title={label}
          icon={icon}
          tone={tone}
          trailing={null}
          onPress={() => {
            goBack();
            onPress();
          }}
        />
      ))}
    </View>
  );
}

/** A sheet that closes when an option is chosen. */
export function OptionSheet({ title, options }: { title: string; options: MenuOption[] }): ReactNode {
  return (
    <Sheet title={title}>
      <View role="radiogroup" aria-label={title}>
        {options.map(({ label, description, isSelected, select }, index) => (
          <RadioRow
            key={index}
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
