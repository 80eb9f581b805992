import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ArtistScreen } from "../../../../../features/item-detail/artist-screen";

export default function ArtistRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ArtistScreen key={id} artistId={id} />;
}
