const MORNING_START_HOUR = 4;
const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 18;

const TITLE_PATTERN = /^(dr|miss|mr|mrs|ms|mx|prof)\.?\s+/i;

/** "Good morning, Maya". `hour` is the local hour, from 0 to 23. */
export function formatGreeting(fullName: string, hour: number): string {
  const [firstName] = fullName.replace(TITLE_PATTERN, '').split(/\s+/);
  return `Good ${getDayPeriod(hour)}, ${firstName}`;
}

function getDayPeriod(hour: number): string {
  if (hour < MORNING_START_HOUR || hour >= EVENING_START_HOUR) return 'evening';
  return hour < AFTERNOON_START_HOUR ? 'morning' : 'afternoon';
}
