/** Reading past the end of `bytes` throws a RangeError, which ends extraction as `corrupted`. */
export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function sliceBytes(view: DataView, offset: number, byteCount: number): Uint8Array {
  if (offset + byteCount > view.byteLength) {
    throw new RangeError(`offset ${offset} plus byteCount ${byteCount} exceeds ${view.byteLength}`);
  }
  return new Uint8Array(view.buffer, view.byteOffset + offset, byteCount);
}

export function sliceView(
  view: DataView,
  offset: number,
  byteCount = view.byteLength - offset,
): DataView {
  return createDataView(sliceBytes(view, offset, byteCount));
}
