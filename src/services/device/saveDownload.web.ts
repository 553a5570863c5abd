/** Hands a file of any size to the browser, which streams it to the disk. */
export async function saveDownload(url: string, name: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: url, download: name }).click();
}
