import { addDays, toLocalDateTime, type CalendarEvent } from '@nowlane/core';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { Sheet } from '../../components/Sheet';
import { t, useFormatter, type Formatter } from '../../i18n';

function formatEventTime(event: CalendarEvent, formatter: Formatter): string {
  const { formatLongDate, formatDateTime, formatTimeRange, timeZone } = formatter;
  if (event.isAllDay) {
    const start = formatLongDate(event.startDate);
    const end = formatLongDate(addDays(event.endDate, -1));
    return start === end ? `${start} · ${t('calendar.allDay')}` : t('format.range', { start, end });
  }
  const { startAt, endAt } = event;
  const { date } = toLocalDateTime(startAt, timeZone);
  return date === toLocalDateTime(endAt, timeZone).date
    ? `${formatLongDate(date)} · ${formatTimeRange(startAt, endAt)}`
    : t('format.range', { start: formatDateTime(startAt), end: formatDateTime(endAt) });
}

type EventSheetProps = { visible: boolean; event: CalendarEvent; onClose: () => void };

export function EventSheet({ event, ...props }: EventSheetProps): ReactNode {
  return (
    <Sheet
      {...props}
      title={event.title || t('calendar.untitledEvent')}
      subtitle={formatEventTime(event, useFormatter())}
    >
      <Banner
        icon="lock"
        message={t('calendar.readOnlyEvent')}
        detail={event.isBusy || event.isAllDay ? undefined : t('calendar.freeEvent')}
      />
    </Sheet>
  );
}
