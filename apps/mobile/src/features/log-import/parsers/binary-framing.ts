import { Unscrambler } from './binary-scrambling';
import type { ParseTask } from './parsed-log';

const TERMINATOR = 0xff;
/** The type byte, the length byte and the terminator. */
const FRAME_OVERHEAD = 3;
const IMAGE_MARKER = [0x39, 0x30, 0x00, 0x00];
const JPEG_START = [0xff, 0xd8, 0xff];
const JPEG_SCAN_CODE = 0xda;
const JPEG_END_CODE = 0xd9;
/** An oversized record stores its length modulo 256. */
const OVERSIZE_INCREMENTS = [256, 512, 768];
const PROGRESS_INTERVAL_BYTES = 64 * 1024;

export interface RecordArea {
  startOffset: number;
  endOffset: number;
  isScrambled: boolean;
}

export interface RecordConsumer {
  acceptsRecord(type: number, dataSize: number): boolean;
  /** `data` is a shared buffer: only its first `dataSize` bytes belong to this record. */
  consumeRecord(type: number, data: DataView, dataSize: number): void;
}

/** Finds the records of a binary log up to version 12, skipping images and damaged bytes. */
export class RecordScanner {
  private readonly unscrambler: Unscrambler;
  private readonly dataBytes = new Uint8Array(256);
  private readonly dataView = new DataView(this.dataBytes.buffer);

  constructor(
    private readonly bytes: Uint8Array,
    private readonly area: RecordArea,
  ) {
    this.unscrambler = new Unscrambler(bytes);
  }

  startsWithValidRecords(recordCount: number): boolean {
    let offset = this.area.startOffset;
    for (let index = 0; index < recordCount; index += 1) {
      const recordSize = this.measureRecord(offset);
      if (recordSize === 0) return false;
      offset += recordSize;
    }
    return true;
  }

  *scanRecords(consumer: RecordConsumer): ParseTask<void> {
    const { startOffset, endOffset } = this.area;
    let offset = startOffset;
    let nextProgressOffset = offset + PROGRESS_INTERVAL_BYTES;
    let isSynchronized = true;

    while (offset < endOffset) {
      if (offset >= nextProgressOffset) {
        nextProgressOffset = offset + PROGRESS_INTERVAL_BYTES;
        yield offset / endOffset;
      }
      const size: number =
        this.measureImage(offset) || this.readRecord(offset, isSynchronized, consumer);
      isSynchronized = size > 0;
      offset += size || 1;
    }
  }

  /** Returns the number of bytes consumed, which is 0 if no record starts at `offset`. */
  private readRecord(offset: number, isSynchronized: boolean, consumer: RecordConsumer): number {
    const recordSize = this.measureRecord(offset);
    if (recordSize === 0) return isSynchronized ? this.measureOversizedRecord(offset) : 0;
    // Damaged bytes can resemble one record by chance, but rarely two in sequence.
    if (!isSynchronized && !this.isBoundary(offset + recordSize)) return 0;

    const { isScrambled } = this.area;
    const type = this.bytes[offset] ?? 0;
    const dataSize = recordSize - FRAME_OVERHEAD - (isScrambled ? 2 : 0);
    if (consumer.acceptsRecord(type, dataSize)) {
      if (isScrambled) this.unscrambler.copyData(type, offset + 2, dataSize, this.dataBytes);
      else this.dataBytes.set(this.bytes.subarray(offset + 2, offset + 2 + dataSize));
      consumer.consumeRecord(type, this.dataView, dataSize);
    }
    return recordSize;
  }

  private isBoundary(offset: number): boolean {
    return (
      offset === this.area.endOffset ||
      this.hasSequence(offset, IMAGE_MARKER) ||
      this.hasSequence(offset, JPEG_START) ||
      this.measureRecord(offset) > 0 ||
      this.measureOversizedRecord(offset) > 0
    );
  }

  private hasSequence(offset: number, sequence: readonly number[]): boolean {
    return sequence.every((byte, index) => this.bytes[offset + index] === byte);
  }

  /** Like the other `measure` methods, returns the size in bytes, or 0 if there is no match. */
  private measureRecord(offset: number): number {
    const { bytes, area } = this;
    const length = bytes[offset + 1] ?? 0;
    const isValid =
      offset + length + FRAME_OVERHEAD <= area.endOffset &&
      bytes[offset + 2 + length] === TERMINATOR &&
      (!area.isScrambled ||
        this.unscrambler.hasValidCheckByte(bytes[offset] ?? 0, offset + 2, length));
    return isValid ? length + FRAME_OVERHEAD : 0;
  }

  private measureOversizedRecord(offset: number): number {
    const { bytes, area } = this;
    const storedLength = bytes[offset + 1] ?? 0;
    if (!area.isScrambled || bytes[offset + 2 + storedLength] !== TERMINATOR) return 0;
    const increment = OVERSIZE_INCREMENTS.find((candidate) =>
      this.unscrambler.hasValidCheckByte(bytes[offset] ?? 0, offset + 2, storedLength + candidate),
    );
    return increment ? storedLength + increment + FRAME_OVERHEAD : 0;
  }

  private measureImage(offset: number): number {
    const firstByte = this.bytes[offset];
    if (firstByte === IMAGE_MARKER[0] && this.hasSequence(offset, IMAGE_MARKER)) {
      return IMAGE_MARKER.length;
    }
    if (firstByte === JPEG_START[0] && this.hasSequence(offset, JPEG_START)) {
      return this.findJpegEnd(offset) - offset;
    }
    return 0;
  }

  /** Skips the header segments first, because an EXIF thumbnail has its own end code. */
  private findJpegEnd(startOffset: number): number {
    const { bytes, area } = this;
    let offset = startOffset + 2;
    while (bytes[offset] === 0xff && bytes[offset + 1] !== JPEG_SCAN_CODE) {
      offset += 2 + (bytes[offset + 2] ?? 0) * 256 + (bytes[offset + 3] ?? 0);
    }
    do {
      offset = bytes.indexOf(JPEG_END_CODE, offset + 1);
    } while (offset !== -1 && bytes[offset - 1] !== 0xff);
    return offset === -1 ? area.endOffset : offset + 1;
  }
}
