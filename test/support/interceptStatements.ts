import type {TestPhone} from './testPhone';

/** From the next launch on, each statement that matches `pattern` first awaits `callback`. */
export function interceptStatements(phone: TestPhone, pattern: RegExp, callback: () => unknown) {
  const {sqlite} = phone.adapters;
  const openDatabase = sqlite.openDatabase.bind(sqlite);
  sqlite.openDatabase = async name => {
    const executeSql = await openDatabase(name);
    return async (statement, parameters) => {
      if (pattern.test(statement)) {
        await callback();
      }
      return executeSql(statement, parameters);
    };
  };
}
