const MASK_SIZE = 8;
/** The reflected CRC-64/Jones polynomial. */
const CRC_POLYNOMIAL = 0x95ac9329ac4bc9b5n;
const SEED_MULTIPLIER = 0x123456789abcdef0n;

/** Returns byte `index` of the repeating XOR mask for a record `type` and `seed`. */
type MaskLookup = (type: number, seed: number, index: number) => number;

/** For each byte value, stores the CRC register that results from shifting out 8 bytes. */
function createCrcTable(getRegister: (value: bigint) => bigint): Uint8Array {
  const table = new Uint8Array(256 * MASK_SIZE);
  const view = new DataView(table.buffer);
  for (let value = 0; value < 256; value += 1) {
    let register = getRegister(BigInt(value));
    for (let bitIndex = 0; bitIndex < 64; bitIndex += 1) {
      register = register & 1n ? (register >> 1n) ^ CRC_POLYNOMIAL : register >> 1n;
    }
    view.setBigUint64(value * MASK_SIZE, register, true);
  }
  return table;
}

/**
 * The mask is the CRC of `SEED_MULTIPLIER × seed` with the initial register `seed + type`. A CRC
 * is linear, so one table for each term keeps 64-bit arithmetic out of the record loop.
 */
function createMaskLookup(): MaskLookup {
  const initialTable = createCrcTable((initial) => initial);
  const seedTable = createCrcTable((seed) => BigInt.asUintN(64, SEED_MULTIPLIER * seed));
  return (type, seed, index) => {
    const maskIndex = index % MASK_SIZE;
    const initialTerm = initialTable[((seed + type) & 0xff) * MASK_SIZE + maskIndex] ?? 0;
    return initialTerm ^ (seedTable[seed * MASK_SIZE + maskIndex] ?? 0);
  };
}

let cachedMaskLookup: MaskLookup | undefined;

/** Builds the tables on first use, so that they add nothing to the start-up time. */
export function getMaskLookup(): MaskLookup {
  return (cachedMaskLookup ??= createMaskLookup());
}

/** Reads scrambled contents in `bytes`. Each is a seed byte, the data and a check byte. */
export class Unscrambler {
  private readonly getMaskByte = getMaskLookup();

  constructor(private readonly bytes: Uint8Array) {}

  /** The check byte confirms the type, seed and length. It does not cover the data. */
  hasValidCheckByte(type: number, offset: number, length: number): boolean {
    if (length < 2) return false;
    const seed = this.bytes[offset] ?? 0;
    const expectedByte = ((seed + type) & 0xff) ^ this.getMaskByte(type, seed, length - 2);
    return this.bytes[offset + length - 1] === expectedByte;
  }

  /** Writes the first `dataSize` data bytes of the content at `offset` to `target`. */
  copyData(type: number, offset: number, dataSize: number, target: Uint8Array): void {
    const { bytes } = this;
    const seed = bytes[offset] ?? 0;
    for (let maskIndex = 0; maskIndex < MASK_SIZE; maskIndex += 1) {
      const maskByte = this.getMaskByte(type, seed, maskIndex);
      for (let index = maskIndex; index < dataSize; index += MASK_SIZE) {
        target[index] = (bytes[offset + 1 + index] ?? 0) ^ maskByte;
      }
    }
  }
}
