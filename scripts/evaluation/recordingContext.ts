import { isSpeciesAbsent } from '../../mobile/src/species/presence';
import type { Coordinates } from '../../mobile/src/types/recording';

/** When and, if known, where a recording was made. */
export type RecordingContext = { month: number; position?: Coordinates };

type ContextField = 'month' | 'latitude' | 'longitude';

const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

function parseDegrees(name: ContextField, text: string, limit: number): number {
  if (!DECIMAL_PATTERN.test(text) || Math.abs(Number(text)) > limit) {
    throw new RangeError(
      `${name} must be a number from -${limit} to ${limit}, such as 41.5, received "${text}"`,
    );
  }
  return Number(text);
}

function parseMonth(text: string): number {
  const month = Number(text);
  if (!DECIMAL_PATTERN.test(text) || !Number.isInteger(month) || month < 1 || month > 12) {
    throw new RangeError(`month must be an integer from 1 to 12, received "${text}"`);
  }
  return month;
}

function parsePosition(latitude?: string, longitude?: string): Coordinates | undefined {
  if (latitude === undefined && longitude === undefined) {
    return undefined;
  }
  if (latitude === undefined || longitude === undefined) {
    throw new RangeError('latitude and longitude must be given together');
  }
  return {
    lat: parseDegrees('latitude', latitude, 90),
    lon: parseDegrees('longitude', longitude, 180),
  };
}

/** Validates command options or manifest cells. Returns undefined when there are none. */
export function parseRecordingContext(
  fields: Partial<Record<ContextField, string>>,
): RecordingContext | undefined {
  const position = parsePosition(fields.latitude, fields.longitude);
  return fields.month === undefined ? undefined : { month: parseMonth(fields.month), position };
}

/** Returns the `isSpeciesAbsent` argument of `rankMatches`. */
export function createAbsencePredicate(context?: RecordingContext): (speciesId: string) => boolean {
  return (speciesId) =>
    context !== undefined && isSpeciesAbsent(speciesId, context.month, context.position);
}
