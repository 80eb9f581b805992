import { openURL } from "expo-linking";
import { useLocalSearchParams } from "expo-router";
import ExternalLink from "lucide-react-native/icons/external-link";
import type { ReactNode } from "react";
import { Button } from "../../../ui/button";
import { goBack } from "../../../ui/navigation";
import { Sheet } from "../../../ui/sheet";
import { Text } from "../../../ui/text";
import { useToast } from "../../../ui/toast";

/** Another scheme could start an action in any installed app. */
const OPENABLE_URL_PATTERN = /^(https?:\/\/|mailto:)/i;

export function ExternalLinkSheet(): ReactNode {
  const { url = "" } = useLocalSearchParams<{ url?: string }>();
  const showToast = useToast();
  const canOpen = OPENABLE_URL_PATTERN.test(url);

  function openLink(): void {
    goBack();
    openURL(url).catch(() => showToast({ message: "No app on this device opens that link" }));
  }

  return (
    <Sheet
      title={canOpen ? "Open this link?" : "This link can’t be opened"}
      subtitle={
        canOpen ? "It leaves the book and opens in another app." : "Only web and mail links open from a book."
      }
      footer={canOpen && <Button label="Open link" icon={ExternalLink} onPress={openLink} />}
    >
      <Text selectable variant="bodyMedium" numberOfLines={4}>
        {url}
      </Text>
    </Sheet>
  );
}
