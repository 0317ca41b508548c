import { File } from "expo-file-system";
import type { PutFile } from "./httpMediaStore";

export const putFile: PutFile = ({ uri }, url, { headers, signal, onProgress }) =>
  new File(uri).upload(url, {
    httpMethod: "PUT",
    // An iOS background session waits for connectivity instead of failing, which would block the form.
    sessionType: "foreground",
    headers,
    signal,
    onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
  });
