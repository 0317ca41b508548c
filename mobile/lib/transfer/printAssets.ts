import heavyFont from "@assets/fonts/Barlow-ExtraBold.ttf";
import regularFont from "@assets/fonts/Barlow-Regular.ttf";
import semiboldFont from "@assets/fonts/Barlow-SemiBold.ttf";
import { getServices } from "@context/services";
import { buildDataUrl } from "@domain/transfer/export/dataUrl";
import { Asset } from "expo-asset";
import { downloadPhoto } from "./downloadPhoto";

const FONT_MODULES = [
  { weight: 400, module: regularFont },
  { weight: 600, module: semiboldFont },
  { weight: 800, module: heavyFont },
];

/** The files that a printed document embeds, as data URLs. */
export interface PrintAssets {
  fonts: { weight: number; url: string }[];
  coverUrl: string | null;
}

async function loadFont({
  weight,
  module,
}: (typeof FONT_MODULES)[number]): Promise<PrintAssets["fonts"][number]> {
  const { localUri, uri } = await Asset.fromModule(module).downloadAsync();
  return { weight, url: buildDataUrl("font/ttf", await getServices().files.readBytes(localUri ?? uri)) };
}

/** Needs the network only for `photoUrl`. */
export async function loadPrintAssets(photoUrl: string | undefined): Promise<PrintAssets> {
  const [fonts, photo] = await Promise.all([
    Promise.all(FONT_MODULES.map(loadFont)),
    photoUrl ? downloadPhoto(photoUrl) : null,
  ]);
  return { fonts, coverUrl: photo && buildDataUrl("image/webp", photo) };
}
