import { createDiskPhotoStorage } from "../../dev/stand-ins/diskPhotoStorage";
import { connectAdmin } from "../../dev/tools/stack/environment";
import { stack } from "./stack";

// Importing this module is all that a test needs before it calls the server's handlers in its own process.
connectAdmin(stack);

export { collectionAt, docAt, readDoc, readDocs } from "@functions/shared/firestore";

/** The photos that the stack serves and its functions clean up. */
export const media = createDiskPhotoStorage(stack.photoDirectory);
