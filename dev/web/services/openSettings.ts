/** A page cannot open the browser's settings, so it says where they are. */
export async function openSettings(): Promise<void> {
  alert("On a phone this opens Settings. Here, change the site's permissions from the address bar.");
}
