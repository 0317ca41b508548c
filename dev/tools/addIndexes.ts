import { addMissingIndexes, checkIndexFile } from "./indexes/indexFile";
import { readIndexUsage } from "./indexes/indexUsage";
import { getStack } from "./stack/layout";
import { runTool } from "./stack/lifetime";

runTool(async () => {
  const usedIndexes = await readIndexUsage(getStack("test"));
  await addMissingIndexes(usedIndexes);
  await checkIndexFile(usedIndexes);
});
