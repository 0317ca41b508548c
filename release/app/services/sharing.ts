import type { Sharing } from "@context/services";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { createExportDirectory } from "./exportDirectory";

export const sharing: Sharing = {
  async shareText(message) {
    await Share.share({ message });
  },

  async shareFile({ name, mimeType, text }) {
    // `name` can contain user input with path separators, such as "Charger R/T".
    const file = new File(createExportDirectory(), name.replace(/[^\w.-]+/g, "-"));
    file.create();
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};
