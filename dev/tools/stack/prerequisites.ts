import { once } from "node:events";
import { connect } from "node:net";
import which from "which";
import type { Stack } from "./layout";
import { Problem } from "./lifetime";

const PROGRAMS = {
  firebase: "The Firebase CLI is not on the PATH. Get it with `npm install --global firebase-tools@14`.",
  java: "Java is not on the PATH. The Firestore emulator needs Java 17 or later.",
};

async function isBusy(port: number): Promise<boolean> {
  const socket = connect({ host: "localhost", port });
  const answered = await once(socket, "connect").then(
    () => true,
    () => false,
  );
  socket.destroy();
  return answered;
}

export async function checkPrerequisites({ ports }: Stack): Promise<void> {
  if (!/^\d{1,4}$/.test(process.env.PORT_OFFSET || "0")) {
    throw new Problem("PORT_OFFSET must be a whole number below 10000, such as 100.");
  }
  for (const [program, advice] of Object.entries(PROGRAMS)) {
    if (!(await which(program, { nothrow: true }))) throw new Problem(advice);
  }
  for (const [name, port] of Object.entries(ports)) {
    if (await isBusy(port)) {
      throw new Problem(
        `Port ${port} (${name}) is busy. Free it, or set PORT_OFFSET to another multiple of 100.`,
      );
    }
  }
}
