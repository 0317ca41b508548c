import type { Files } from "@context/files";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export const files: Files = {
  readBytes: (uri) => new File(uri).bytes(),

  async shareStream({ name, mimeType }, produce) {
    // Android's receiving app may read a file after the share sheet closes, so the next export deletes it.
    const exportDirectory = new Directory(Paths.cache, "exports");
    if (exportDirectory.exists) exportDirectory.delete();
    // A directory of its own keeps a cancelled export that is still unwinding away from this file.
    const file = new File(exportDirectory, String(Date.now()), name);
    file.create({ intermediates: true });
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
};
