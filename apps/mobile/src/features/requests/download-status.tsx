import type { Acquisition } from "@mantel/contract/plugins";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ProgressBar } from "../../ui/progress-bar";
import { Text } from "../../ui/text";
import { spacing } from "../../ui/tokens";

export function describeDownload({ state, percent, error }: Acquisition): string {
  switch (state) {
    case "waiting":
      return "Waiting for a download";
    case "downloading":
      return percent === null ? "Downloading" : `Downloading · ${Math.floor(percent)}%`;
    case "imported":
      return "Downloaded, and being added to the library";
    case "failed":
      return error ?? "The download failed";
  }
}

export function DownloadStatus({ acquisition }: { acquisition: Acquisition }): ReactNode {
  const { state, percent } = acquisition;
  return (
    <View style={styles.status}>
      <Text variant="footnote" color={state === "failed" ? "danger" : "textSecondary"}>
        {describeDownload(acquisition)}
      </Text>
      {state === "downloading" && <ProgressBar fraction={(percent ?? 0) / 100} height={3} />}
    </View>
  );
}

const styles = StyleSheet.create({ status: { gap: spacing.xs, marginTop: 2 } });
