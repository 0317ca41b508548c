/** The `demo-` prefix keeps the Firebase tools away from any real project. */
export const PROJECT_ID = "demo-wrenchfolio";

export const LOOPBACK = "127.0.0.1";

/** No two end in the same two digits, so stacks whose offsets differ by a multiple of 100 never collide. */
const DEFAULT_PORTS = {
  app: 8081,
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  photos: 8082,
  hub: 4411,
  logging: 4510,
  websocket: 9150,
  inspector: 9229,
  eventarc: 9298,
  tasks: 9497,
};

export type Ports = typeof DEFAULT_PORTS;

export const STACK_OFFSETS = { dev: 0, test: 10_000, bench: 20_000 } as const;
export type StackName = keyof typeof STACK_OFFSETS;

export function getPorts(offset: number): Ports {
  const entries = Object.entries(DEFAULT_PORTS).map(([name, port]) => [name, port + offset]);
  return Object.fromEntries(entries) as Ports;
}

/** An app finds its stack from the port that served it, so one build runs against any of them. */
export function getPortOffset(appPort: number): number {
  return appPort - DEFAULT_PORTS.app;
}
