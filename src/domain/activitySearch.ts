import {memoize, sortBy} from 'lodash';

import {ACTIVITY_TYPES, type ActivityType, getActivityCategory} from './activityCatalog';
import {splitIntoTerms} from './searchTerms';

const getSearchTerms = memoize(({id, name, keywords = ''}: ActivityType) => ({
  joinedName: splitIntoTerms(name).join(''),
  ownTerms: splitIntoTerms(`${name} ${keywords}`),
  categoryTerms: splitIntoTerms(getActivityCategory(id).name),
}));

function matchesPrefixes(terms: string[], prefixes: string[]): boolean {
  return prefixes.every(prefix => terms.some(term => term.startsWith(prefix)));
}

/** 0 is the best rank, and -1 is no match. */
function calculateRank(activityType: ActivityType, queryTerms: string[]): number {
  const {joinedName, ownTerms, categoryTerms} = getSearchTerms(activityType);
  const joinedQuery = queryTerms.join('');
  return [
    joinedName === joinedQuery,
    matchesPrefixes(ownTerms, queryTerms),
    matchesPrefixes([...ownTerms, ...categoryTerms], queryTerms),
    joinedName.includes(joinedQuery),
  ].indexOf(true);
}

/** Best match first. Equal matches keep the catalog's order, which starts with the common types. */
export function searchActivityTypes(query: string): ActivityType[] {
  const queryTerms = splitIntoTerms(query);
  const matches = ACTIVITY_TYPES.map(activityType => ({
    activityType,
    rank: calculateRank(activityType, queryTerms),
  })).filter(({rank}) => rank >= 0);
  return sortBy(matches, 'rank').map(({activityType}) => activityType);
}
