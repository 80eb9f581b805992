import { unzip as unzipArchive } from "react-native-zip-archive";
import { getDirectory, getFile } from "./files";
import type { Unzip } from "./types";

export const unzip: Unzip = async (archivePath, directoryPath) => {
  const archive = getFile(archivePath);
  const partialDirectory = getDirectory(`${directoryPath}.partial`);
  // The library takes paths, not percent-encoded URIs.
  await unzipArchive(decodeURI(archive.uri), decodeURI(partialDirectory.uri));
  partialDirectory.rename(getDirectory(directoryPath).name);
  archive.delete();
};
