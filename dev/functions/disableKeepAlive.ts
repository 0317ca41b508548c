import { subscribe } from "node:diagnostics_channel";
import type { ServerResponse } from "node:http";

/**
 * Closes the connection after each response of this process.
 *
 * With --inspect-functions, the emulator sends a function's name over IPC and then its request over HTTP.
 * On a reused connection the request can be read first, and then runs the previous function.
 */
export function disableKeepAlive(): void {
  subscribe("http.server.request.start", (message) => {
    const { response } = message as { response: ServerResponse };
    response.setHeader("Connection", "close");
  });
}
