import type { ReactNode } from "react";
import { DOWNLOAD_ONLY_ON_WIFI } from "../../data/downloads/download-preferences";
import { usePreference } from "../../data/use-preference";
import { Switch } from "../../ui/switch";

export function WifiSwitch(): ReactNode {
  const [isOnlyOnWifi, setIsOnlyOnWifi] = usePreference(DOWNLOAD_ONLY_ON_WIFI);
  return <Switch label="Only on Wi-Fi" value={isOnlyOnWifi} onChange={setIsOnlyOnWifi} />;
}
