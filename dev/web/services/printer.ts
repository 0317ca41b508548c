import type { Printer } from "@context/files";

const FRAME_ID = "print-frame";

/** The frame stays in the document until the next call, because `print` may return before its dialog closes. */
async function printHtml(html: string): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement("iframe"), { id: FRAME_ID, srcdoc: html });
  frame.style.cssText = "position: fixed; visibility: hidden";
  await new Promise((resolve) => {
    frame.addEventListener("load", resolve);
    document.body.append(frame);
  });
  await frame.contentDocument?.fonts.ready;
  frame.contentWindow?.print();
}

/** The browser's print dialog also saves a PDF. */
export const printer: Printer = { printHtml, sharePdf: printHtml };
