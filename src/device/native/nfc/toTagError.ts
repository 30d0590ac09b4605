import { NfcError } from 'react-native-nfc-manager';
import { TagError, type TagErrorCode } from '../../TagError';

// Core NFC errors arrive as subclasses with an empty message.
const CODES_BY_CLASS: [typeof NfcError.NfcErrorBase, TagErrorCode][] = [
  [NfcError.UnsupportedFeature, 'nfc_unsupported'],
  [NfcError.RadioDisabled, 'nfc_disabled'],
  [NfcError.SecurityViolation, 'configuration_error'],
  [NfcError.UserCancel, 'cancelled'],
  [NfcError.Timeout, 'timeout'],
  [NfcError.SystemBusy, 'system_busy'],
  [NfcError.TagConnectionLost, 'tag_lost'],
  [NfcError.RetryExceeded, 'tag_lost'],
  [NfcError.TagResponseError, 'tag_lost'],
  [NfcError.SessionInvalidated, 'tag_lost'],
  [NfcError.TagNotConnected, 'tag_lost'],
  [NfcError.TagNotWritable, 'tag_read_only'],
  [NfcError.TagSizeTooSmall, 'capacity_too_small'],
];

// The library's own errors and Java exceptions arrive as text.
const CODES_BY_MESSAGE: [RegExp, TagErrorCode][] = [
  [/^(no nfc support|Not support in this device)/, 'nfc_unsupported'],
  [
    /^(Duplicated registration|You can only issue one request at a time)/,
    'system_busy',
  ],
  [/^you should requestTagEvent first/, 'configuration_error'],
  [
    /^(No ndef available|No session available|no tech request available)/,
    'tag_lost',
  ],
  [/^android\.nfc\.TagLostException/, 'tag_lost'],
  [/^java\.lang\.SecurityException.*out of date/, 'tag_lost'],
  [/^(unsupported tag api|android\.nfc\.FormatException)/, 'not_ndef'],
];

export function hasErrorMessage(error: unknown, pattern: RegExp): boolean {
  return error instanceof Error && pattern.test(error.message);
}

function isTransferError(error: unknown): boolean {
  return (
    error instanceof NfcError.TagUpdateFailure ||
    error instanceof NfcError.ZeroLengthMessage ||
    hasErrorMessage(error, /^java\.io\.IOException/)
  );
}

/**
 * Converts a rejection of react-native-nfc-manager. `transferErrorCode` is used for the generic
 * I/O errors, whose meaning depends on the operation that failed.
 */
export function toTagError(
  error: unknown,
  transferErrorCode: TagErrorCode = 'tag_lost',
): TagError {
  if (error instanceof TagError) {
    return error;
  }
  const code =
    CODES_BY_CLASS.find(([errorClass]) => error instanceof errorClass)?.[1] ??
    CODES_BY_MESSAGE.find(([pattern]) =>
      hasErrorMessage(error, pattern),
    )?.[1] ??
    (isTransferError(error) ? transferErrorCode : 'unknown');
  return new TagError(code, { nativeError: error });
}

/** Returns a rejection handler that rethrows the result of `toTagError`. */
export function rethrowAs(
  transferErrorCode: TagErrorCode,
): (error: unknown) => never {
  return error => {
    throw toTagError(error, transferErrorCode);
  };
}
