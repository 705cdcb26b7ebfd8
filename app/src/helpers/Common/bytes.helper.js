const BYTES_AT_A_TIME = 8192;

export function toBase64(bytes) {
  let text = '';
  for (let from = 0; from < bytes.length; from += BYTES_AT_A_TIME) {
    text += String.fromCharCode.apply(null, bytes.subarray(from, from + BYTES_AT_A_TIME));
  }
  return btoa(text);
}
