import { router } from "expo-router";
import { useAtomValue, useSetAtom } from "jotai";
import Check from "lucide-react-native/icons/check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Globe from "lucide-react-native/icons/globe";
import House from "lucide-react-native/icons/house";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { isEncrypted, listAddresses, type ServerAddress } from "../../api/addresses";
import { useAccount, useIsOffline } from "../../data/account-provider";
import { activeServerAtom, updateServerAtom } from "../../data/saved-servers";
import { Icon } from "../../ui/icon";
import { ListGroup, ListRow } from "../../ui/list";
import { Sheet } from "../../ui/sheet";
import { Switch } from "../../ui/switch";
import { spacing } from "../../ui/tokens";

const removeScheme = (url: string): string => url.replace(/^https?:\/\//, "");
const describeLocation = ({ isHome }: ServerAddress): string => (isHome ? "Home" : "Away");

/** Null while no address answers. */
function useAddressInUse(): ServerAddress | null {
  const address = useAtomValue(useAccount().addressAtom);
  return useIsOffline() ? null : address;
}

export function ConnectionRow(): ReactNode {
  const address = useAddressInUse();
  const icon = address?.isHome ? House : Globe;
  return (
    <ListRow
      title="Connection"
      icon={address ? icon : CloudOff}
      subtitle={address ? removeScheme(address.url) : undefined}
      value={address ? describeLocation(address) : "Offline"}
      onPress={() => router.push("/connection")}
    />
  );
}

/** Lists the server's addresses, and asks for the consent that its HTTP addresses need after a setup with HTTPS. */
export function ConnectionSheet(): ReactNode {
  const server = useAtomValue(activeServerAtom);
  const updateServer = useSetAtom(updateServerAtom);
  const addressInUse = useAddressInUse();
  if (!server) return null;
  const addresses = listAddresses({ ...server, allowsHttp: true });
  const allowedUrls = listAddresses(server).map(({ url }) => url);
  const needsConsent = isEncrypted(server.baseUrl) && addresses.some(({ url }) => !isEncrypted(url));

  function describeAddress(address: ServerAddress): string {
    const encryption = isEncrypted(address.url) ? "Encrypted" : "Not encrypted";
    const isInUse = address.url === addressInUse?.url;
    const isOff = !allowedUrls.includes(address.url);
    return [describeLocation(address), encryption, isInUse && "In use", isOff && "Off"]
      .filter(Boolean)
      .join(" · ");
  }

  return (
    <Sheet title="Connection" subtitle={addressInUse ? server.name : `${server.name} isn’t reachable`}>
      <ListGroup
        isTranslucent
        footer={
          addresses.every(({ isHome }) => isHome)
            ? "To connect away from home, an administrator enters a public address under Server management → Server."
            : "The app changes address by itself, and prefers one at home."
        }
      >
        {addresses.map((address) => (
          <ListRow
            key={address.url}
            title={removeScheme(address.url)}
            subtitle={describeAddress(address)}
            icon={address.isHome ? House : Globe}
            trailing={address.url === addressInUse?.url ? <Icon icon={Check} color="accent" /> : null}
          />
        ))}
      </ListGroup>
      {needsConsent && (
        <ListGroup
          isTranslucent
          footer="Faster at home, and it works without internet. Others on the same network could see what you play, and use your sign-in."
        >
          <Switch
            label="Use unencrypted addresses"
            value={server.allowsHttp ?? false}
            onChange={(allowsHttp) => updateServer(server.id, () => ({ allowsHttp }))}
            style={styles.consent}
          />
        </ListGroup>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ consent: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg } });
