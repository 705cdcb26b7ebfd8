/** For web twins only: hands a file to the browser's downloads. */
export function download(href, name) {
  Object.assign(document.createElement('a'), { href, download: name }).click();
}
