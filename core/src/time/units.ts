export {
  millisecondsInDay as DAY_MS,
  millisecondsInHour as HOUR_MS,
  millisecondsInMinute as MINUTE_MS,
  millisecondsInSecond as SECOND_MS,
  millisecondsInWeek as WEEK_MS,
  minutesInDay as MINUTES_PER_DAY,
} from 'date-fns/constants';

export const HOURS_PER_DAY = 24;
