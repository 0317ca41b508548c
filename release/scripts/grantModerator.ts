import { parseArgs } from "node:util";
import { handleSchema } from "@domain/accounts/profile";
import { setModeratorRole } from "@functions/moderation/moderatorRole";
import { HttpsError } from "firebase-functions/https";
import { connectToProject, InputError, runScript } from "./command";

const USAGE = "Usage: npm run moderator:grant -- HANDLE --project ID [--revoke]";

runScript(async () => {
  const { values, positionals } = parseArgs({
    options: { project: { type: "string" }, revoke: { type: "boolean" } },
    allowPositionals: true,
  });
  const handle = handleSchema.safeParse(positionals[0]).data;
  if (!handle || positionals.length > 1) throw new InputError(USAGE);

  connectToProject(values.project);
  try {
    await setModeratorRole(null, { handle, is_moderator: !values.revoke });
  } catch (error) {
    throw error instanceof HttpsError ? new InputError(error.message) : error;
  }
  console.log(`@${handle} is ${values.revoke ? "no longer" : "now"} a moderator.`);
});
