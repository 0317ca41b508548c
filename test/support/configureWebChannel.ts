import { Agent, setGlobalDispatcher } from "undici";
import XMLHttpRequest from "xhr2";

// The Firestore SDK's browser entry sends counts and transactions with XMLHttpRequest, which Node lacks.
Object.assign(globalThis, { XMLHttpRequest });

// The emulator closes WebChannel connections that it announced as keep-alive. A browser resends a request
// that meets a closed connection, but Node's fetch rejects. `pipelining: 0` disables connection reuse.
setGlobalDispatcher(new Agent({ pipelining: 0 }));
