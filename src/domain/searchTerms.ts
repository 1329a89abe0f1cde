import {compact, deburr} from 'lodash';

/** The words of `text`, without case and accents. */
export function splitIntoTerms(text: string): string[] {
  const normalizedText = deburr(text).toLowerCase();
  return compact(normalizedText.split(/[\s,-]+/));
}
