import path from 'node:path';

/** Resolves a command argument. npm runs scripts in the root and keeps the caller's in INIT_CWD. */
export function resolveCallerPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? process.cwd(), argument);
}
