import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { formatDuration, joinMetadataFields } from "../../items/item-text";
import { hasWideArtwork } from "../../items/kinds";
import { RefusedPositionCard } from "../../items/playback/refused-position-notice";
import type { DetailProps } from "../../items/states/detail-loader";
import { formatVersionDetails, formatVersionTitle, getVersionBadges } from "../../items/version-text";
import { findPositionVersion, isOfAnotherCut } from "../../media/video/video-start";
import { Columns } from "../../ui/columns";
import { useLayout } from "../../ui/layout";
import { ListGroup, ListRow, RadioRow } from "../../ui/list";
import { SectionHeader } from "../../ui/section-header";
import { spacing } from "../../ui/tokens";
import { RemainingBar, SecondaryActions, StartActions } from "./detail-actions";
import { DetailBody, ScrollingDetail } from "./detail-frame";
import { DetailHero } from "./detail-hero";
import { EpisodeRow } from "./episode-row";
import { PhoneOverview } from "./overview";

/** A movie or an episode. Until the user picks a version, the server chooses the device's best of the position's edition. */
export function VideoDetail({ item, query }: DetailProps): ReactNode {
  const [selectedVersionId, setSelectedVersionId] = useState<string>();
  const isPhone = useLayout().formFactor === "phone";
  const { versions, seriesId, seriesTitle, nextItem } = item;
  const selectedVersion = versions.find(({ id }) => id === selectedVersionId);
  const displayedVersion = selectedVersion ?? findPositionVersion(item, item.progress) ?? versions[0];
  const hasPosition = item.progress && !isOfAnotherCut(item, item.progress, displayedVersion);
  const versionItem = hasPosition ? item : { ...item, progress: null };
  const seriesLink =
    seriesId && seriesTitle
      ? { label: seriesTitle, onPress: () => router.push(`/item/${seriesId}?seasonId=${item.parentId}`) }
      : undefined;

  return (
    <ScrollingDetail item={item} query={query}>
      <DetailHero
        item={{ ...item, durationMs: displayedVersion?.durationMs ?? item.durationMs }}
        height={hasWideArtwork(item) ? 400 : 480}
        parentLink={seriesLink}
        badges={getVersionBadges(displayedVersion)}
      >
        <StartActions item={versionItem} versionId={selectedVersion?.id} />
        <RemainingBar item={versionItem} />
        <RefusedPositionCard item={item} />
        {!isPhone && <SecondaryActions item={item} />}
      </DetailHero>
      <DetailBody>
        <PhoneOverview text={item.overview} />
        {isPhone && <SecondaryActions item={item} />}
      </DetailBody>
      <Columns>
        {versions.length > 0 && (
          <View style={styles.section}>
            <SectionHeader title={versions.length > 1 ? "Versions" : "Version"} />
            <DetailBody>
              <ListGroup isTranslucent>
                {versions.map((version) => {
                  const texts = {
                    title: formatVersionTitle(version),
                    subtitle: joinMetadataFields(
                      versions.length > 1 && version.durationMs && formatDuration(version.durationMs),
                      formatVersionDetails(version),
                    ),
                  };
                  return versions.length === 1 ? (
                    <ListRow key={version.id} {...texts} />
                  ) : (
                    <RadioRow
                      key={version.id}
                      {...texts}
                      isSelected={version === displayedVersion}
                      onPress={() => setSelectedVersionId(version.id)}
                    />
                  );
                })}
              </ListGroup>
            </DetailBody>
          </View>
        )}
        {nextItem && (
          <View style={styles.section}>
            <SectionHeader title="Next episode" />
            <EpisodeRow episode={nextItem} />
          </View>
        )}
      </Columns>
    </ScrollingDetail>
  );
}

const styles = StyleSheet.create({ section: { paddingTop: spacing.sm } });
