import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { GalleryScreen } from "../../../../../features/gallery/gallery-screen";
import { DetailLoader } from "../../../../../items/states/detail-loader";

export default function GalleryRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <DetailLoader itemId={id} component={GalleryScreen} />;
}
