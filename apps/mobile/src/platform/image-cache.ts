import { Directory, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { Platform } from "react-native";

/** expo-image doesn't report its cache's size. These are the default directories of SDWebImage and Glide. */
const DIRECTORY_NAME = Platform.OS === "ios" ? "com.hackemist.SDImageCache" : "image_manager_disk_cache";

export function getImageCacheSizeBytes(): number {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);
  return directory.exists ? (directory.size ?? 0) : 0;
}

export async function findCachedImage({ cacheKey }: { cacheKey: string }): Promise<string | null> {
  const path = await Image.getCachePathAsync(cacheKey);
  return path && `file://${path}`;
}
