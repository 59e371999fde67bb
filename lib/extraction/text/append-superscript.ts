const ENDS_WITH_NUMBER = /\d[.,]?$/;
const ENDS_WITH_EXPONENT = /\^[-−+]?\d*$/;
const STARTS_WITH_NUMBER = /^[-−+\d]/;
const MAX_EXPONENT_LENGTH = 8;

/** Writes 10⁶ as "10^6", because plain concatenation would produce the number 106. */
export function appendSuperscript(text: string, superscript: string): string {
  const tail = text.slice(-MAX_EXPONENT_LENGTH);
  const mergesNumbers =
    ENDS_WITH_NUMBER.test(tail) &&
    !ENDS_WITH_EXPONENT.test(tail) &&
    STARTS_WITH_NUMBER.test(superscript);
  return mergesNumbers ? `${text}^${superscript}` : text + superscript;
}
