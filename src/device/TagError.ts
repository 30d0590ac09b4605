export type TagErrorCode =
  // The phone or the session
  | 'nfc_unsupported'
  | 'nfc_disabled'
  | 'cancelled'
  | 'timeout'
  | 'system_busy'
  | 'configuration_error'
  | 'unknown'
  // The chip
  | 'tag_lost'
  | 'not_ndef'
  | 'unsupported_tag'
  | 'tag_read_only'
  | 'capacity_too_small'
  | 'write_failed'
  | 'read_back_mismatch'
  | 'protection_failed'
  // Refusals that leave the tag unchanged
  | 'bound_to_other_point'
  | 'other_point_content'
  | 'foreign_content'
  | 'wrong_tag';

interface TagErrorDetails {
  /** Code of the point that the tag is bound to or was written for. */
  pointCode?: string;
  nativeError?: unknown;
}

export class TagError extends Error {
  readonly code: TagErrorCode;
  /** Empty unless the error concerns another point. */
  readonly pointCode: string;
  readonly nativeError: unknown;

  constructor(
    code: TagErrorCode,
    { pointCode = '', nativeError }: TagErrorDetails = {},
  ) {
    super(`NFC session failed with code ${code}`);
    this.name = 'TagError';
    this.code = code;
    this.pointCode = pointCode;
    this.nativeError = nativeError;
  }
}
