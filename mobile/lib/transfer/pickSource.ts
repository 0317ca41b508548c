import { getServices } from "@context/services";
import { IMPORT_LIMITS } from "@domain/transfer/limits";
import { parseSourceFile, TOO_LARGE_MESSAGE } from "@domain/transfer/reader/parseSource";
import type { Source } from "@domain/transfer/reader/source";
import { Refusal } from "@utils/Refusal";
import { getDocumentAsync } from "expo-document-picker";

/** Opens the system's file picker and parses the chosen file. Returns null if the user cancels. */
export async function pickSource(): Promise<Source | null> {
  // No MIME filter: Android providers report a CSV under many types, and the parser explains what it cannot read.
  const file = (await getDocumentAsync()).assets?.[0];
  if (!file) return null;
  if ((file.size ?? 0) > IMPORT_LIMITS.bytes) throw new Refusal(TOO_LARGE_MESSAGE);
  const source = parseSourceFile(await getServices().files.readBytes(file.uri));
  if ("problem" in source) throw new Refusal(source.problem);
  return source.value;
}
