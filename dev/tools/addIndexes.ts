import { addMissingIndexes, checkIndexFile } from "./indexes/indexFile";
import { readIndexUsage } from "./indexes/indexUsage";
import { stackNamed } from "./stack/layout";
import { runTool } from "./stack/lifetime";

runTool(async () => {
  const usedIndexes = await readIndexUsage(stackNamed("test"));
  await addMissingIndexes(usedIndexes);
  await checkIndexFile(usedIndexes);
});
