import { router, type Href } from "expo-router";
import List from "lucide-react-native/icons/list";
import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AdoptionNotice } from "../../items/playback/position-notice";
import { HEADER_HEIGHT } from "../../items/viewer/reader-chrome";
import { IconButton } from "../../ui/button";
import { spacing } from "../../ui/tokens";
import type { ReaderProps } from "./reader-sheet-frame";

type SheetButtonProps = Pick<ComponentProps<typeof IconButton>, "label" | "icon" | "iconSize"> & {
  href: Href;
};

export function SheetButton({ href, ...props }: SheetButtonProps): ReactNode {
  return <IconButton {...props} variant="plain" onPress={() => router.push(href)} />;
}

/** Draws nothing for an item without chapters. */
export function ContentsButton({ item }: Pick<ReaderProps, "item">): ReactNode {
  return item.chapters.length > 0 && <SheetButton label="Contents" icon={List} href="/reader-contents" />;
}

/** Lies just under the header. */
export function ReaderNotice({ reader, item }: ReaderProps): ReactNode {
  return (
    <View style={[styles.notice, { top: useSafeAreaInsets().top + HEADER_HEIGHT + spacing.sm }]}>
      <AdoptionNotice item={item} handle={reader.progress} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { position: "absolute", left: spacing.md, right: spacing.md, pointerEvents: "box-none" },
});
