import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { PhotoViewerScreen } from "../../../../features/gallery/photo-viewer";

export default function PhotosRoute(): ReactNode {
  const { id, imageId } = useLocalSearchParams<{ id: string; imageId?: string }>();
  return <PhotoViewerScreen galleryId={id} imageId={imageId} />;
}
