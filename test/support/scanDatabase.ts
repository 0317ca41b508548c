import { LOOPBACK, PROJECT_ID } from "../../dev/stand-ins/ports";
import { stack } from "./stack";

const DOCUMENTS_ROOT = `projects/${PROJECT_ID}/databases/(default)/documents`;

/**
 * Returns the path of every document whose path, field names or values contain one of `terms`, ignoring case.
 * One query without a collection id returns all documents, also those under a missing parent. The admin SDK
 * cannot express it, so this uses the REST API with the emulator's admin token.
 */
export async function findDocumentsContaining(...terms: string[]): Promise<string[]> {
  const response = await fetch(`http://${LOOPBACK}:${stack.ports.firestore}/v1/${DOCUMENTS_ROOT}:runQuery`, {
    method: "POST",
    headers: { Authorization: "Bearer owner", "Content-Type": "application/json" },
    body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
  });
  if (!response.ok)
    throw new Error(`runQuery failed with status ${response.status}: ${await response.text()}`);

  const results = (await response.json()) as { document?: { name: string } }[];
  return results
    .flatMap(({ document }) => document ?? [])
    .filter((document) => {
      const text = JSON.stringify(document).toLowerCase();
      return terms.some((term) => text.includes(term.toLowerCase()));
    })
    .map(({ name }) => name.slice(DOCUMENTS_ROOT.length + 1));
}
