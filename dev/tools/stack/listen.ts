import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";

/** Serves from this process, for as long as it runs. */
export async function listen(handler: RequestListener, port: number, host: string): Promise<void> {
  await once(createServer(handler).listen(port, host), "listening");
}
