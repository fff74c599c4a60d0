/** A short mark that changes with the text. It guards against accident, not against forgery. */
export function checksum(text: string, seed = 0): string {
  let sum = seed;
  for (let index = 0; index < text.length; index++) sum = (Math.imul(sum, 31) + text.charCodeAt(index)) | 0;
  return sum.toString(36);
}
