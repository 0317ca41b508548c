import type { Sharing } from "@context/services";
import Toast from "react-native-toast-message";
import { downloadBlob } from "./files";

/** Text goes to the clipboard and a file to the downloads folder. */
export const sharing: Sharing = {
  async shareText(text) {
    await navigator.clipboard.writeText(text);
    Toast.show({ text1: "Copied to the clipboard" });
  },

  async shareFile({ name, mimeType, text }) {
    downloadBlob(new Blob([text], { type: mimeType }), name);
  },
};
