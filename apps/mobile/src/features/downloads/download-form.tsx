import type { DownloadEstimates } from "@mantel/contract/downloads";
import Download from "lucide-react-native/icons/download";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAccount } from "../../data/account-provider";
import { AUDIO_DOWNLOAD_QUALITY, VIDEO_DOWNLOAD_QUALITY } from "../../data/downloads/download-preferences";
import { sumFileBytes } from "../../data/downloads/download-run";
import { RESERVED_BYTES } from "../../data/downloads/download-store";
import { useDownloadEntries, useDownloadStore } from "../../data/downloads/use-downloads";
import { isVideoKind, type Quality } from "../../data/playback-preferences";
import { formatSize } from "../../items/downloads/download-text";
import { formatCount, formatKindCount } from "../../items/item-text";
import { Button } from "../../ui/button";
import { Divider } from "../../ui/list";
import { goBack } from "../../ui/navigation";
import { SegmentedControl } from "../../ui/segmented-control";
import { Sheet } from "../../ui/sheet";
import { Caption, Footnote, Overline, Text } from "../../ui/text";
import { useTheme } from "../../ui/theme";
import { spacing } from "../../ui/tokens";
import { describeScope, type DownloadScope } from "./download-scopes";
import { getSizeBytes, listQualityOptions } from "./quality-options";
import { QualityRow, SizeRow } from "./quality-row";
import { StorageBar } from "./storage-bar";
import { useFreeBytes } from "./use-free-bytes";
import { WifiSwitch } from "./wifi-switch";

function describeCount(estimates: DownloadEstimates): string {
  const [kind, ...otherKinds] = new Set(estimates.map(({ item }) => item.kind));
  if (!kind) return "Already downloaded";
  if (estimates.length === 1) return "Download";
  const count =
    otherKinds.length > 0
      ? formatCount(estimates.length, ["item", "items"])
      : formatKindCount(estimates.length, kind);
  return `Download ${count}`;
}

function describeTracks({
  audioLanguageName,
  subtitleLanguageNames: names,
}: DownloadEstimates[number]): string {
  const subtitleText =
    names.length > 2 ? `subtitles in ${names.length} languages` : `${names.join(" and ")} subtitles`;
  const tracks = [audioLanguageName && `${audioLanguageName} audio`, names.length > 0 && subtitleText].filter(
    Boolean,
  );
  return tracks.length > 0 ? `With ${tracks.join(names.length === 2 ? " · " : " and ")}` : "";
}

interface DownloadFormProps {
  title: string;
  subtitle?: string;
  scopes: [DownloadScope, ...DownloadScope[]];
  versionId?: string;
}

export function DownloadForm({ scopes, versionId, ...heading }: DownloadFormProps): ReactNode {
  const { colors } = useTheme();
  const { preferences } = useAccount();
  const downloads = useDownloadStore();
  const entries = useDownloadEntries();
  const [scopeIndex, setScopeIndex] = useState(0);
  const [chosenQuality, setChosenQuality] = useState<Quality>();
  const { estimates, rule } = scopes[scopeIndex] ?? scopes[0];
  const existingIds = new Set(entries.map(({ itemId }) => itemId));
  const newEstimates = estimates.filter(({ item }) => !existingIds.has(item.id));
  const qualityPreference = estimates.some(({ item }) => isVideoKind(item.kind))
    ? VIDEO_DOWNLOAD_QUALITY
    : AUDIO_DOWNLOAD_QUALITY;

  // What is queued will take its space first.
  const deviceBytes = useFreeBytes() ?? Infinity;
  const freeBytes = Math.max(
    0,
    deviceBytes - sumFileBytes(entries.filter(({ state }) => state === "queued")),
  );
  const getMissingBytes = (sizeBytes: number): number => Math.max(0, sizeBytes + RESERVED_BYTES - freeBytes);
  const options = listQualityOptions(newEstimates.length > 0 ? newEstimates : estimates);
  const fittingOptions = options.filter(({ sizeBytes }) => getMissingBytes(sizeBytes) === 0);
  const preferredQuality = chosenQuality ?? preferences.get(qualityPreference);
  const option = fittingOptions.find(({ quality }) => quality === preferredQuality) ?? fittingOptions[0];
  const sizeBytes = newEstimates.length > 0 ? (option?.sizeBytes ?? 0) : 0;
  const isStartingRule = rule !== undefined && newEstimates.length === 0;

  function startDownloads(): void {
    if (!option) return;
    const { quality } = option;
    // A sheet without a choice says nothing about what the user prefers.
    if (options.length > 1 || preferences.get(qualityPreference) === null)
      preferences.set(qualityPreference, quality);
    const requests = newEstimates.map((estimate) => ({
      item: estimate.item,
      sizeBytes: getSizeBytes(estimate, quality),
    }));
    if (rule) downloads.episodeRules.addRule({ ...rule, quality }, requests);
    else downloads.add(requests, { quality, versionId });
    goBack();
  }

  const tracksText = estimates[0] ? describeTracks(estimates[0]) : "";
  const noteText = option ? tracksText : "Remove other downloads, or free up space on this device.";
  const footer = (
    <>
      <Button
        label={isStartingRule ? "Keep the next ones downloaded" : describeCount(newEstimates)}
        icon={Download}
        disabled={!option || (newEstimates.length === 0 && !rule)}
        onPress={startDownloads}
      />
      {noteText !== "" && <Caption align="center">{noteText}</Caption>}
    </>
  );
  return (
    <Sheet {...heading} footer={footer}>
      {scopes.length > 1 && (
        <SegmentedControl
          label="What to download"
          options={scopes.map((scope, value) => ({
            value,
            label: scope.label,
            description: describeScope(scope),
          }))}
          value={scopeIndex}
          onChange={setScopeIndex}
        />
      )}
      {rule && <Footnote>As you finish an episode, it’s removed and the next one is downloaded.</Footnote>}
      {options.length > 1 && (
        <View role="radiogroup" aria-label="Quality" style={styles.group}>
          <Overline>Quality</Overline>
          {options.map((other) => (
            <QualityRow
              key={other.quality}
              option={other}
              missingBytes={getMissingBytes(other.sizeBytes)}
              isSelected={other === option}
              onPress={() => setChosenQuality(other.quality)}
            />
          ))}
        </View>
      )}
      <View style={styles.group}>
        {options.length === 1 && options[0] && (
          <SizeRow option={options[0]} missingBytes={getMissingBytes(options[0].sizeBytes)} />
        )}
        <Divider />
        <WifiSwitch />
      </View>
      {Number.isFinite(freeBytes) && (
        <View style={styles.space}>
          <View style={styles.spaceTexts}>
            <Text variant="label">{formatSize(freeBytes)} free</Text>
            {option && <Footnote>{formatSize(freeBytes - sizeBytes)} left afterwards</Footnote>}
          </View>
          <StorageBar
            segments={[
              { color: colors.textTertiary, sizeBytes: sumFileBytes(entries) },
              { color: colors.accent, sizeBytes },
            ]}
            freeBytes={freeBytes - sizeBytes}
          />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs },
  space: { gap: spacing.sm },
  spaceTexts: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
});
