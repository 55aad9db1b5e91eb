import {random} from '../../src/platform/random';

test('a key is 32 bytes from getRandomValues, as zero-padded hex', () => {
  jest
    .spyOn(globalThis.crypto, 'getRandomValues')
    .mockImplementationOnce(bytes => bytes.fill(10));

  expect(random.createKey()).toBe('0a'.repeat(32));
});
