import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { AlbumScreen } from "../../../../../features/item-detail/album-screen";

export default function AlbumRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AlbumScreen key={id} albumId={id} />;
}
