import { addScaledVector, addScaledVectors } from '@/lib/lexicon/vector';

it.each([0, 1, 4, 7, 8])('adds %i vectors together as it does one by one', (vectorCount) => {
  const addends = Array.from({ length: vectorCount }, (_, index) => [index, -3 * index, 7]);
  const factors = addends.map((_, index) => index + 0.5);
  const expectedSum = new Float32Array(4).fill(1);
  addends.forEach((addend, index) => addScaledVector(expectedSum, addend, factors[index]));
  const sum = new Float32Array(4).fill(1);

  addScaledVectors(sum, addends, factors);

  expect(sum).toEqual(expectedSum);
});
