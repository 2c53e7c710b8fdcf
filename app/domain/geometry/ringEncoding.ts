import type {Ring} from './ring';

// The encoded polyline format: each coordinate is the zigzag-encoded difference from the
// previous vertex, written as base-32 digits from least to most significant.
const BASE = 32;
const FIRST_CHARACTER_CODE = 63;

/** Encodes `ring`, whose coordinates must be integers, as printable ASCII. */
export function encodeRing(ring: Ring): string {
  let text = '';
  ring.forEach((coordinate, index) => {
    const delta = coordinate - (index < 2 ? 0 : ring[index - 2]);
    let value = delta < 0 ? -2 * delta - 1 : 2 * delta;
    while (value >= BASE) {
      text += String.fromCharCode(FIRST_CHARACTER_CODE + BASE + (value % BASE));
      value = Math.floor(value / BASE);
    }
    text += String.fromCharCode(FIRST_CHARACTER_CODE + value);
  });
  return text;
}

export function decodeRing(text: string): Ring {
  const ring: number[] = [];
  let value = 0;
  let multiplier = 1;
  for (let index = 0; index < text.length; index++) {
    const digit = text.charCodeAt(index) - FIRST_CHARACTER_CODE;
    if (digit >= BASE) {
      value += (digit - BASE) * multiplier;
      multiplier *= BASE;
    } else {
      value += digit * multiplier;
      const delta = value % 2 === 1 ? -(value + 1) / 2 : value / 2;
      ring.push(delta + (ring.length < 2 ? 0 : ring[ring.length - 2]));
      value = 0;
      multiplier = 1;
    }
  }
  return ring;
}
