const randomBits = (mask) => crypto.getRandomValues(new Uint8Array(1))[0] & mask;

/** A version 4 UUID. Browsers withhold `crypto.randomUUID` over plain HTTP, as on a club's own network. */
export const newId = () =>
  'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (slot) =>
    (slot === 'x' ? randomBits(15) : 8 + randomBits(3)).toString(16),
  );
