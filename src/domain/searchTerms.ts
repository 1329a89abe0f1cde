import {compact, deburr} from 'lodash';

/** The words of `text`, without case and accents. */
export function splitIntoTerms(text: string): string[] {
  // `deburr` removes combining marks, but knows few of the precomposed letters outside Latin-1.
  const normalizedText = deburr(text.normalize('NFD')).toLowerCase();
  return compact(normalizedText.split(/[\s,-]+/));
}
