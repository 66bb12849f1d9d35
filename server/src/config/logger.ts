import { pino, stdSerializers, type Logger } from 'pino';
import type { Config } from './environment';

/** Drivers attach row values, addresses and connection settings to errors; none of it is logged. */
export function serializeError(error: Error): object {
  const { type, message, stack, code } = stdSerializers.err(error);
  return { type, message, stack, code };
}

export function createLogger(level: Config['LOG_LEVEL']): Logger {
  return pino({ level, serializers: { err: serializeError } });
}
