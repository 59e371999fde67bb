const ENDS_WITH_NUMBER = /\d[.,]?$/;
const ENDS_WITH_EXPONENT = /\^[-−+]?\d*$/;
const STARTS_WITH_NUMBER = /^[-−+\d]/;
const MAX_EXPONENT_LENGTH = 8;
const STRIKETHROUGH_MARKER = '~~';

/** The character formatting that changes what text means. */
export interface TextFormat {
  isSuperscript?: boolean;
  isStrikethrough?: boolean;
}

/** Writes 10⁶ as "10^6", because plain concatenation would produce the number 106. */
function appendSuperscript(text: string, superscript: string): string {
  const tail = text.slice(-MAX_EXPONENT_LENGTH);
  const mergesNumbers =
    ENDS_WITH_NUMBER.test(tail) &&
    !ENDS_WITH_EXPONENT.test(tail) &&
    STARTS_WITH_NUMBER.test(superscript);
  return mergesNumbers ? `${text}^${superscript}` : text + superscript;
}

/** Uses Markdown's markers, because the text would otherwise read as current. */
function appendStrikethrough(text: string, runText: string): string {
  if (runText.trim() === '') return text + runText;
  const precedingText = text.trimEnd();
  if (precedingText.endsWith(STRIKETHROUGH_MARKER)) {
    // Adjacent runs share one pair of markers, so the closing one moves to the end of this run.
    const openText = precedingText.slice(0, -STRIKETHROUGH_MARKER.length);
    return openText + closeStrikethrough(text.slice(precedingText.length) + runText);
  }
  return text + closeStrikethrough(runText.replace(/\S/, `${STRIKETHROUGH_MARKER}$&`));
}

function closeStrikethrough(text: string): string {
  const endOffset = text.trimEnd().length;
  return text.slice(0, endOffset) + STRIKETHROUGH_MARKER + text.slice(endOffset);
}

export function appendFormattedText(text: string, runText: string, format: TextFormat): string {
  if (format.isStrikethrough) return appendStrikethrough(text, runText);
  return format.isSuperscript ? appendSuperscript(text, runText) : text + runText;
}
