import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import { goBack } from "../../ui/navigation";
import { Screen } from "../../ui/screen";
import { ErrorState } from "../../ui/state-view";

export function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <ErrorState
        icon={SearchX}
        title="This isn’t here any more"
        message="It may have been moved or removed from your server."
        action={{ label: "Back", onPress: goBack }}
      />
    </Screen>
  );
}
