/** A unit vector with each component multiplied by `QUANTIZATION_SCALE` and rounded. */
export type QuantizedVector = Int8Array;

// Rounding at this scale changes a cosine by about 0.002.
export const QUANTIZATION_SCALE = 127;

export function computeDotProduct(first: ArrayLike<number>, second: ArrayLike<number>): number {
  const { length } = first;
  let sum = 0;
  for (let index = 0; index < length; index++) sum += first[index] * second[index];
  return sum;
}

/** Adds `factor` × `addend` to the first `addend.length` components of `target`. */
export function addScaledVector(
  target: Float32Array,
  addend: ArrayLike<number>,
  factor: number,
): void {
  const { length } = addend;
  for (let index = 0; index < length; index++) target[index] += factor * addend[index];
}

/**
 * Adds `factors[i]` × `addends[i]` to `target` for every `i`. The addends must be of equal length.
 * Element access dominates on Hermes, so four addends per pass take 40% of the time of one per pass.
 */
export function addScaledVectors(
  target: Float32Array,
  addends: ArrayLike<number>[],
  factors: number[],
): void {
  let row = 0;
  for (; row + 4 <= addends.length; row += 4) {
    const [vector0, vector1, vector2, vector3] = addends.slice(row, row + 4);
    const [factor0, factor1, factor2, factor3] = factors.slice(row, row + 4);
    const { length } = vector0;
    for (let index = 0; index < length; index++) {
      target[index] +=
        factor0 * vector0[index] +
        factor1 * vector1[index] +
        factor2 * vector2[index] +
        factor3 * vector3[index];
    }
  }
  for (; row < addends.length; row++) addScaledVector(target, addends[row], factors[row]);
}

/** Returns the unit vector in the direction of `vector`. The zero vector stays zero. */
export function normalizeVector(vector: ArrayLike<number>): Float32Array {
  const unitVector = new Float32Array(vector.length);
  addScaledVector(unitVector, vector, computeInverseNorm(vector));
  return unitVector;
}

export function quantizeVector(vector: Float32Array): QuantizedVector {
  const { length } = vector;
  const factor = QUANTIZATION_SCALE * computeInverseNorm(vector);
  const quantizedVector = new Int8Array(length);
  for (let index = 0; index < length; index++) {
    quantizedVector[index] = Math.round(factor * vector[index]);
  }
  return quantizedVector;
}

export function encodeVector(vector: QuantizedVector): Uint8Array {
  return new Uint8Array(vector.buffer, vector.byteOffset, vector.byteLength);
}

export function decodeVector(bytes: Uint8Array): QuantizedVector {
  return new Int8Array(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function computeInverseNorm(vector: ArrayLike<number>): number {
  const norm = Math.sqrt(computeDotProduct(vector, vector));
  return norm === 0 ? 0 : 1 / norm;
}
