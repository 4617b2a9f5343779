import { PairingOffer } from './PairingOffer';

/** With this many PINs, the chance that a uniform generator omits a digit at any index is below 10^-21. */
const PIN_COUNT = 500;

function generatePins() {
  return Array.from({ length: PIN_COUNT }, () => new PairingOffer(jest.fn()).pin);
}

test('a PIN has 6 digits', () => {
  expect(generatePins().filter((pin) => !/^\d{6}$/.test(pin))).toEqual([]);
});

test.each([0, 1, 2, 3, 4, 5])('a PIN can hold each of the 10 digits at index %i', (index) => {
  expect(new Set(generatePins().map((pin) => pin[index])).size).toBe(10);
});
