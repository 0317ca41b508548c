import { getStack } from "../../dev/tools/stack/layout";

/** The stack that test/support connects to. The benchmarks set STACK to use a separate one. */
export const stack = getStack(process.env.STACK === "bench" ? "bench" : "test");
