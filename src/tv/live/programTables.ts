/** The constant tables of a transport stream with one H.264 track (ISO/IEC 13818-1, 2.4.4). */

export const VIDEO_PID = 0x0100;

// prettier-ignore
export const PROGRAM_ASSOCIATION_TABLE = {
  pid: 0x0000,
  payload: Uint8Array.of(
    0x00,                   // pointer_field
    0x00, 0xb0, 0x0d,       // table_id, section_length
    0x00, 0x01,             // transport_stream_id
    0xc1, 0x00, 0x00,       // version 0, current, section 0 of 0
    0x00, 0x01, 0xf0, 0x00, // program 1 is described on PID 0x1000
    0x2a, 0xb1, 0x04, 0xb2, // CRC-32/MPEG-2
  ),
};

// prettier-ignore
export const PROGRAM_MAP_TABLE = {
  pid: 0x1000,
  payload: Uint8Array.of(
    0x00,                         // pointer_field
    0x02, 0xb0, 0x12,             // table_id, section_length
    0x00, 0x01,                   // program_number
    0xc1, 0x00, 0x00,             // version 0, current, section 0 of 0
    0xe1, 0x00, 0xf0, 0x00,       // PCR on VIDEO_PID, no descriptors
    0x1b, 0xe1, 0x00, 0xf0, 0x00, // H.264 on VIDEO_PID, no descriptors
    0x15, 0xbd, 0x4d, 0x56,       // CRC-32/MPEG-2
  ),
};
