import type { Sharing } from "@context/services";
import Toast from "react-native-toast-message";

/** Text goes to the clipboard and a file to the downloads folder. */
export const sharing: Sharing = {
  async shareText(text) {
    await navigator.clipboard.writeText(text);
    Toast.show({ text1: "Copied to the clipboard" });
  },

  async shareFile({ name, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement("a"), { href, download: name }).click();
    URL.revokeObjectURL(href);
  },
};
