import {createHash} from 'node:crypto';

/** Returns a generator whose sequence depends only on `seed`. */
export function createRandom(seed) {
  let drawCount = 0;

  function drawFraction() {
    drawCount += 1;
    const digest = createHash('sha256').update(`${seed}:${drawCount}`).digest();
    return digest.readUInt32BE() / 2 ** 32;
  }

  const drawInteger = (min, max) =>
    min + Math.floor(drawFraction() * (max - min + 1));

  return {
    drawInteger,
    drawBoolean: probability => drawFraction() < probability,
    pickElement: elements => elements[drawInteger(0, elements.length - 1)],
  };
}
