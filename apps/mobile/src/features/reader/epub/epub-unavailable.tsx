import type { ItemDetail } from "@mantel/contract/items";
import BookOpen from "lucide-react-native/icons/book-open";
import Headphones from "lucide-react-native/icons/headphones";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactNode } from "react";
import { useItem } from "../../../data/use-items";
import { useStartItem } from "../../../items/actions/start-item";
import { BACK_ACTION } from "../../../items/viewer/reader-states";
import { goBack } from "../../../ui/navigation";
import { Screen } from "../../../ui/screen";
import { EmptyState } from "../../../ui/state-view";

/** What an EPUB shows on a television, which has no WebView. */
export function EpubUnavailable({ item }: { item: ItemDetail }): ReactNode {
  const audiobook = useItem(item.linkedEditionId).data;
  const startItem = useStartItem();
  return (
    <Screen>
      {audiobook ? (
        <EmptyState
          icon={Headphones}
          secondaryIcon={BookOpen}
          title="Listen to it here"
          message={`${item.title} has an audiobook. To read it, open it on a phone or tablet.`}
          action={{
            label: "Listen",
            icon: Headphones,
            onPress() {
              goBack();
              startItem(audiobook);
            },
          }}
        />
      ) : (
        <EmptyState
          icon={BookOpen}
          secondaryIcon={Smartphone}
          title="Open it on a phone or tablet"
          message={`A TV can’t show the pages of ${item.title}.`}
          action={BACK_ACTION}
        />
      )}
    </Screen>
  );
}
