/** A steady number from 0 up to 1 for an id, so that a card keeps its tilt and a tile its colour. */
export function idFraction(id: string): number {
  let sum = 0;
  for (let index = 0; index < id.length; index++) sum = (sum * 37 + id.charCodeAt(index)) % 1009;
  return sum / 1009;
}
