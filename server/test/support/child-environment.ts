const { PATH, HOME, USER } = process.env;

/** All that a child process inherits. Node version managers need HOME, and USER is PostgreSQL's default role. */
export const CHILD_ENVIRONMENT = { PATH, HOME, USER };
