import { type ManagementPage } from "@mantel/contract/management";
import { Redirect } from "expo-router";
import { useAtomValue } from "jotai";
import Laptop from "lucide-react-native/icons/laptop";
import { useEffect, useState, type ComponentType, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { postManagementLink } from "../../api/accounts";
import { ApiError } from "../../api/errors";
import { useAccount } from "../../data/account-provider";
import { activeAccountAtom, activeServerAtom } from "../../data/saved-servers";
import { QueryError } from "../../items/states/query-error";
import { usePlatform } from "../../platform/context";
import type { WebViewProps } from "../../platform/types";
import { useKeyboardInset } from "../../ui/keyboard";
import { useLayout } from "../../ui/layout";
import { BackButton, Screen } from "../../ui/screen";
import { Spinner } from "../../ui/spinner";
import { EmptyState } from "../../ui/state-view";
import { Footnote, Text } from "../../ui/text";
import { useTheme } from "../../ui/theme";
import { spacing } from "../../ui/tokens";
import { isServerUrl } from "./navigation-filter";

interface PagesProps {
  WebView: ComponentType<WebViewProps>;
  baseUrl: string;
  page: ManagementPage | undefined;
  onRetry: () => void;
}

/**
 * A link works once, so each mount asks for a new one, and it is never cached. The pages send their own secret to
 * `baseUrl`, so they are remounted when it changes or loses its proof.
 */
function Pages({ WebView, baseUrl, page, onRetry }: PagesProps): ReactNode {
  const { client } = useAccount();
  const { colors } = useTheme();
  const [{ url, error }, setResult] = useState<{ url?: string; error?: Error }>({});

  useEffect(() => {
    client.send(postManagementLink(page)).then(
      (link) => setResult({ url: baseUrl + link.url }),
      (requestError: Error) => setResult({ error: requestError }),
    );
  }, [client, baseUrl, page]);

  if (error) return <QueryError error={error} subject="its management pages" onRetry={onRetry} />;
  if (!url) return <Spinner label="Loading" style={styles.fill} />;
  return (
    <WebView
      source={{ url }}
      accessibilityLabel="Server management"
      backgroundColor={colors.background}
      shouldNavigate={(targetUrl) => isServerUrl(targetUrl, baseUrl)}
      onError={() => setResult({ error: new ApiError("unreachable", "The management pages didn't load") })}
    />
  );
}

export function ManagementScreen({ page }: { page: ManagementPage | undefined }): ReactNode {
  const { WebView } = usePlatform();
  const { gutter } = useLayout();
  const paddingBottom = useKeyboardInset();
  const account = useAtomValue(activeAccountAtom);
  const server = useAtomValue(activeServerAtom);
  const address = useAtomValue(useAccount().addressAtom);
  const [attemptCount, setAttemptCount] = useState(0);
  if (!account?.isAdmin || !server) return <Redirect href="/" />;

  return (
    <Screen style={{ paddingBottom }}>
      <View style={[styles.header, { paddingHorizontal: gutter }]}>
        <BackButton />
        <View style={styles.fill}>
          <Text role="heading" variant="section" numberOfLines={1}>
            Server management
          </Text>
          <Footnote numberOfLines={1}>{server.name}</Footnote>
        </View>
      </View>
      <View style={styles.fill}>
        {WebView ? (
          <Pages
            key={`${attemptCount} ${address.url} ${address.trust === "untrusted"}`}
            WebView={WebView}
            baseUrl={address.url}
            page={page}
            onRetry={() => setAttemptCount(attemptCount + 1)}
          />
        ) : (
          <EmptyState
            icon={Laptop}
            title="Open it in a browser"
            message={`On a phone or a computer, go to ${server.baseUrl}/admin`}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.xs },
});
