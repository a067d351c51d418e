import { LRUCache } from 'lru-cache';
import pg from 'pg';

const { builtins } = pg.types;

// A DATE stays a YYYY-MM-DD string; pg would parse it as midnight in the process's zone.
pg.types.setTypeParser(builtins.DATE, (value) => value);
// Counts and weights are far inside the safe range of a number.
pg.types.setTypeParser(builtins.INT8, Number);
pg.types.setTypeParser(builtins.NUMERIC, Number);

export interface QueryOptions {
  /**
   * False plans the statement on each run. A batch job needs that: its table can grow a thousandfold within
   * seconds, and a prepared statement keeps the sequential scan that it chose for the small table.
   */
  isPrepared?: boolean;
}

const statementNamesBySql = new Map<string, string>();
const keysByColumnName = new LRUCache<string, string>({ max: 1000, memoMethod: convertToCamelCase });

export async function runQuery<Row>(
  connection: pg.Pool | pg.PoolClient,
  sql: string,
  values: unknown[] = [],
  { isPrepared = true }: QueryOptions = {},
): Promise<Row[]> {
  const name = isPrepared ? getStatementName(sql) : undefined;
  const result = await connection.query({ name, text: sql, values, rowMode: 'array' });
  const keys = result.fields.map((field) => keysByColumnName.memo(field.name));
  // Filling copies of one object is several times faster than calling Object.fromEntries for each row.
  const emptyRow: Record<string, unknown> = Object.fromEntries(keys.map((key) => [key, null]));
  return result.rows.map((columnValues) => {
    const row = { ...emptyRow };
    keys.forEach((key, index) => (row[key] = columnValues[index]));
    // The caller declares the row type that its SQL selects.
    return row as Row;
  });
}

/** A named statement is parsed once per connection, so `sql` must come from a finite set of strings. */
function getStatementName(sql: string): string {
  const name = statementNamesBySql.get(sql) ?? `statement_${statementNamesBySql.size}`;
  statementNamesBySql.set(sql, name);
  return name;
}

function convertToCamelCase(columnName: string): string {
  return columnName.replace(/_([a-z])/g, (_match, letter: string) => letter.toUpperCase());
}
