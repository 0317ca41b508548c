import type { PutFile } from "../../../release/app/services/httpMediaStore";

export const putFile: PutFile = async ({ uri }, url, { headers, signal, onProgress }) => {
  const body = await (await fetch(uri, { signal })).blob();
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open("PUT", url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = request.onabort = () => reject(new Error("The upload did not finish."));
    signal.addEventListener("abort", () => request.abort());
    request.send(body);
  });
};
