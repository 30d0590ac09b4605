// react-native-fs passes content as Base64. Its own conversion loops over every byte in
// JavaScript, which without a JIT takes far longer than parsing the JSON. These functions
// leave the loops to the engine's built-ins.

/** Hermes has both, but React Native's types omit them. */
declare function atob(base64: string): string;
declare function btoa(bytes: string): string;

const NON_ASCII_RUN = /[\u0080-\uffff]+/g;
const SURROGATE_OR_PAIR = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

/** Returns one character per byte. encodeURIComponent would throw on a lone surrogate. */
function encodeUtf8(text: string): string {
  const wellFormedText = text.replace(SURROGATE_OR_PAIR, match =>
    match.length === 2 ? match : '\ufffd',
  );
  return unescape(encodeURIComponent(wellFormedText));
}

function decodeUtf8(bytes: string): string {
  return decodeURIComponent(escape(bytes));
}

export function encodeBase64Text(text: string): string {
  return btoa(text.replace(NON_ASCII_RUN, encodeUtf8));
}

/** Throws a URIError if the bytes of `base64` are not UTF-8. */
export function decodeBase64Text(base64: string): string {
  return atob(base64).replace(NON_ASCII_RUN, decodeUtf8);
}
