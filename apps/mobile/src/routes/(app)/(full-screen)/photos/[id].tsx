import { PhotoViewerScreen } from "../../../../features/gallery/photo-viewer";
import { createRoute } from "../../../../shell/create-route";

export default createRoute<{ id: string; imageId?: string }>(({ id, imageId }) => (
  <PhotoViewerScreen galleryId={id} imageId={imageId} />
));
