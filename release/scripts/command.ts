import { initializeApp } from "firebase-admin/app";

/** An error in the operator's arguments or files. It is printed without a stack trace. */
export class InputError extends Error {}

/** Uses Application Default Credentials, or the emulators named in the standard environment variables. */
export function connectToProject(projectId: string | undefined): void {
  if (!projectId) throw new InputError("Missing --project ID.");
  initializeApp({ projectId });
}

function isArgumentError(error: unknown): error is Error {
  return error instanceof Error && "code" in error && String(error.code).startsWith("ERR_PARSE_ARGS");
}

export function runScript(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof InputError || isArgumentError(error) ? error.message : error);
    process.exitCode = 1;
  });
}
