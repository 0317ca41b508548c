import { mkdir, rm } from "node:fs/promises";
import cors from "cors";
import express from "express";
import { createPhotoApi } from "../../../release/functions/photos/photoApi";
import { createDiskPhotoStorage } from "../../stand-ins/diskPhotoStorage";
import { LOOPBACK, type StackName } from "../../stand-ins/ports";
import { startEmulators } from "./emulators";
import { connectAdmin } from "./environment";
import { buildFunctions, type FunctionsBuild } from "./functionsBundle";
import { getStack, type Stack } from "./layout";
import { listen } from "./listen";
import { checkPrerequisites } from "./prerequisites";

/** Checks that a stack can start, and so is not running, before it touches the stack's files. */
export async function prepareStack(name: StackName, { keepData = false } = {}): Promise<Stack> {
  const stack = getStack(name);
  await checkPrerequisites(stack);
  if (!keepData) await rm(stack.dataDirectory, { recursive: true, force: true });
  await mkdir(stack.dataDirectory, { recursive: true });
  return stack;
}

interface BackendOptions {
  host?: string;
  /** The functions entry point, relative to the workspace root. */
  functionsEntry?: string;
}

/** Starts the emulators and the photo server, and connects this process's firebase-admin to them. */
export async function startBackend(
  stack: Stack,
  { host = LOOPBACK, functionsEntry = "dev/functions/index.ts" }: BackendOptions = {},
): Promise<FunctionsBuild> {
  const functionsBuild = await buildFunctions(stack, functionsEntry);
  await startEmulators(stack, { host, useSingleProcess: true });
  connectAdmin(stack);
  const photos = express().use(
    cors({ maxAge: 3600 }),
    createPhotoApi(createDiskPhotoStorage(stack.photoDirectory)),
  );
  await listen(photos, stack.ports.photos, host);
  return functionsBuild;
}
