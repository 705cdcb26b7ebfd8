/** A version 4 UUID. Browsers withhold `crypto.randomUUID` over plain HTTP, as on a club's own network. */
export function newId() {
  const template = 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx';
  const random = crypto.getRandomValues(new Uint8Array(template.length));
  return template.replace(/[xy]/g, (slot, at) => (slot === 'x' ? random[at] & 15 : 8 + (random[at] & 3)).toString(16));
}
