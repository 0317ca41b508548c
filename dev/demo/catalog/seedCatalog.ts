import { addVerifiedParts } from "@functions/catalog/CatalogWriter";
import { FeedReader } from "../../../release/scripts/catalog/FeedReader";
import type { Demo } from "../Demo";
import { generateParts } from "./generateParts";
import { readCsvDirectory, STARTER_CATALOG_DIRECTORY } from "./starterCatalog";

export async function seedCatalog({ catalogDirectory }: Demo): Promise<void> {
  const reader = new FeedReader();
  const starterParts = readCsvDirectory(STARTER_CATALOG_DIRECTORY, reader);
  const extraParts = catalogDirectory
    ? readCsvDirectory(catalogDirectory, reader)
    : generateParts(starterParts);
  await addVerifiedParts([...starterParts, ...extraParts]);
  if (reader.counts.rejected > 0) {
    console.log(
      `Rejected ${reader.counts.rejected} rows. \`npm run catalog:import -- FILE --dry-run\` lists them.`,
    );
  }
}
