import { PAGE_MARGIN_POINTS } from "@constants/print";
import type { Printer } from "@context/files";
import { File } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { createExportDirectory } from "./exportDirectory";

/** iOS takes the margins as an option. Android takes them from the document's `@page` rule. */
const margins = {
  top: PAGE_MARGIN_POINTS,
  right: PAGE_MARGIN_POINTS,
  bottom: PAGE_MARGIN_POINTS,
  left: PAGE_MARGIN_POINTS,
};

/** iOS rejects with this code when the print dialog is dismissed. */
const CANCELLED_CODE = "ERR_PRINT_INCOMPLETE";

export const printer: Printer = {
  async printHtml(html) {
    await printAsync({ html, margins }).catch((error: { code?: string }) => {
      if (error.code !== CANCELLED_CODE) throw error;
    });
  },

  async sharePdf(html, fileName) {
    const { uri } = await printToFileAsync({ html, margins });
    // The rendered file has a random name, which the recipient would see.
    const namedFile = new File(createExportDirectory(), fileName);
    await new File(uri).move(namedFile);
    await shareAsync(namedFile.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
  },
};
