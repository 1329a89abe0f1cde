import {and, eq, isNull, type SQL, sql} from 'drizzle-orm';

import type {WorkoutFilter} from '../../domain/history';
import {splitIntoTerms} from '../../domain/searchTerms';
import type {Database} from './database';
import {workouts} from './schema';
import {buildSearchText} from './workoutRows';

/** Every word of `searchText` occurs in the title or the notes. */
export function buildSearchCondition(searchText: string): SQL | undefined {
  return and(
    ...splitIntoTerms(searchText).map(term => sql`instr(${workouts.searchText}, ${term})`),
  );
}

/** Fills the search text of rows from before it existed. A migration cannot remove accents. */
export async function prepareSearch(database: Database, filter: WorkoutFilter): Promise<void> {
  if (!filter.searchText) {
    return;
  }
  await database.runTransaction(async transaction => {
    const rows = await transaction
      .select({id: workouts.id, fields: workouts.fields})
      .from(workouts)
      .where(isNull(workouts.searchText));
    for (const {id, fields} of rows) {
      await transaction
        .update(workouts)
        .set({searchText: buildSearchText(fields)})
        .where(eq(workouts.id, id));
    }
  });
}
