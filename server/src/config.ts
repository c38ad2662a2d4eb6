import { z } from 'zod';

export const DEFAULT_UPLOAD_LIMIT_PER_HOUR = 5000;

const environmentSchema = z.object({
  DATABASE_URL: z
    .string('must be set to a PostgreSQL address, such as postgresql://user@localhost/yardsong')
    .regex(/^postgres(ql)?:\/\//),
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: z.coerce
    .number('must be an integer from 0 to 65535')
    .int()
    .min(0)
    .max(65_535)
    .default(3000),
  TRUSTED_PROXIES: z.string().optional(),
  UPLOAD_LIMIT_PER_HOUR: z.coerce
    .number('must be a positive integer')
    .int()
    .positive()
    .default(DEFAULT_UPLOAD_LIMIT_PER_HOUR),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info'], 'must be silent, error, warn or info')
    .default('info'),
});

export type Config = z.infer<typeof environmentSchema>;

export function parseConfig(environment: Record<string, string | undefined>): Config {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) {
    const [{ path, message }] = result.error.issues;
    throw new Error(`${path.join('.')} ${message}`);
  }
  return result.data;
}
