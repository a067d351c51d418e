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

export async function runQuery<Row>(
  connection: pg.Pool | pg.PoolClient,
  sql: string,
  values: unknown[] = [],
  { isPrepared = true }: QueryOptions = {},
): Promise<Row[]> {
  const name = isPrepared ? getStatementName(sql) : undefined;
  const result = await connection.query({ name, text: sql, values, rowMode: 'array' });
  const keys = result.fields.map((field) => convertToCamelCase(field.name));
  // The caller declares the row type that its SQL selects.
  return result.rows.map((row) => Object.fromEntries(keys.map((key, index) => [key, row[index]])) as Row);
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
