/** Reads H.264 access units in Annex B form. */
import { bytesToHex } from "@noble/hashes/utils.js";

const NAL_TYPE_MASK = 0x1f;
const NAL_TYPE_IDR_SLICE = 5;
const NAL_TYPE_SPS = 7;
const NAL_TYPE_DELIMITER = 9;

/**
 * Returns the offset of the header byte of the first NAL unit of `nalType`, or null. The search
 * ends at the first slice, so its cost does not depend on the size of the picture.
 */
function findNalUnit(accessUnit: Uint8Array, nalType: number): number | null {
  for (let offset = 3; offset < accessUnit.length; offset++) {
    const followsStartCode =
      accessUnit[offset - 1] === 1 && accessUnit[offset - 2] === 0 && accessUnit[offset - 3] === 0;
    if (!followsStartCode) continue;
    const foundType = (accessUnit[offset] ?? 0) & NAL_TYPE_MASK;
    if (foundType === nalType) return offset;
    if (foundType <= NAL_TYPE_IDR_SLICE) break;
  }
  return null;
}

export function hasAccessUnitDelimiter(accessUnit: Uint8Array): boolean {
  return findNalUnit(accessUnit, NAL_TYPE_DELIMITER) !== null;
}

/** The RFC 6381 name, such as "avc1.42c01f". Null when `accessUnit` has no SPS. */
export function getCodecName(accessUnit: Uint8Array): string | null {
  const offset = findNalUnit(accessUnit, NAL_TYPE_SPS);
  return offset === null ? null : `avc1.${bytesToHex(accessUnit.subarray(offset + 1, offset + 4))}`;
}
