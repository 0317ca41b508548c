import type { Files } from "@context/files";
import { File, FileMode } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { createExportDirectory, deleteExportDirectories } from "./exportDirectory";

export const files: Files = {
  readBytes: (uri) => new File(uri).bytes(),

  async shareStream({ name, mimeType }, produce) {
    const file = new File(createExportDirectory(), name);
    file.create();
    const handle = file.open(FileMode.WriteOnly);
    const result = await produce((chunk) => handle.writeBytes(chunk))
      .finally(() => handle.close())
      .catch((error: unknown) => {
        if (file.exists) file.delete();
        throw error;
      });
    await shareAsync(file.uri, { mimeType });
    return result;
  },

  deleteExports: async () => deleteExportDirectories(),
};
