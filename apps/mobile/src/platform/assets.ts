import { Asset } from "expo-asset";
import { File } from "expo-file-system";

export async function readAssetText(assetId: number): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(assetId).downloadAsync();
  return new File(localUri ?? uri).text();
}
