import { useState, type ReactNode } from "react";
import { useLayout } from "../../ui/layout";
import { Pressable } from "../../ui/pressable";
import { Text } from "../../ui/text";

const COLLAPSIBLE_LENGTH = 240;
const COLLAPSED_LINE_COUNT = 4;

/** An item's description. A long one is collapsed until it is pressed. */
export function Overview({ text }: { text: string | null }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (!text) return null;
  if (text.length <= COLLAPSIBLE_LENGTH) return <Text color="textSecondary">{text}</Text>;
  return (
    <Pressable
      role="button"
      label={text}
      aria-expanded={isExpanded}
      focusEffect="highlight"
      onPress={() => setIsExpanded(!isExpanded)}
    >
      <Text color="textSecondary" numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>
        {text}
      </Text>
      <Text weight="semibold">{isExpanded ? "Less" : "More"}</Text>
    </Pressable>
  );
}

/** The overview below a phone's hero. A larger hero includes it. */
export function PhoneOverview({ text }: { text: string | null }): ReactNode {
  return useLayout().formFactor === "phone" && <Overview text={text} />;
}
