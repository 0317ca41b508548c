import { getStack } from "../../dev/tools/stack/layout";

/** The stack that these helpers talk to. The benchmarks use them too, on a stack of their own. */
export const stack = getStack(process.env.STACK === "bench" ? "bench" : "test");
