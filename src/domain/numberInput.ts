type NumberInputResult = {value: number} | {error: 'invalid' | 'ambiguous'};

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** "1,000" is one thousand in some countries and one in others. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2},\d{3}$/;

/** Parses a typed, non-negative number with a decimal point or a decimal comma. */
export function parseNumberInput(text: string): NumberInputResult {
  const normalizedText = text.normalize('NFKC').trim();
  if (!DECIMAL_PATTERN.test(normalizedText)) {
    return {error: 'invalid'};
  }
  if (AMBIGUOUS_PATTERN.test(normalizedText)) {
    return {error: 'ambiguous'};
  }
  return {value: Number(normalizedText.replace(',', '.'))};
}

/** Null for empty or invalid text. */
export function parseOptionalNumber(text: string): number | null {
  const result = parseNumberInput(text);
  return 'value' in result ? result.value : null;
}
