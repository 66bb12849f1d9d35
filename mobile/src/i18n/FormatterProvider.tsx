import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { createDeviceFormatter, type DeviceFormatterOptions } from './deviceFormatter';
import type { Formatter } from './formatter';

const FormatterContext = createContext<Formatter | null>(null);

export function FormatterProvider({
  locale,
  timeZone,
  clockFormat,
  weekStart,
  today,
  children,
}: DeviceFormatterOptions & { children: ReactNode }): ReactNode {
  const formatter = useMemo(
    () => createDeviceFormatter({ locale, timeZone, clockFormat, weekStart, today }),
    [locale, timeZone, clockFormat, weekStart, today],
  );
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}

export function useFormatter(): Formatter {
  const formatter = useContext(FormatterContext);
  if (!formatter) throw new Error('useFormatter requires a FormatterProvider ancestor.');
  return formatter;
}
