const MORNING_START_HOUR = 4;
const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 18;

const TITLE_PATTERN = /^(dr|miss|mr|mrs|ms|mx|prof)\.?$/i;

/** "Good morning, Maya". `hour` is the local hour, from 0 to 23. */
export function formatGreeting(fullName: string, hour: number): string {
  return `Good ${getDayPeriod(hour)}, ${getShortName(fullName)}`;
}

/** Returns the first name, or all of a name such as "Mrs Rossi", which has none. */
function getShortName(fullName: string): string {
  const [firstWord = '', secondWord = '', thirdWord] = fullName.split(' ');
  if (!TITLE_PATTERN.test(firstWord)) return firstWord;
  return thirdWord === undefined ? fullName : secondWord;
}

function getDayPeriod(hour: number): string {
  if (hour < MORNING_START_HOUR || hour >= EVENING_START_HOUR) return 'evening';
  return hour < AFTERNOON_START_HOUR ? 'morning' : 'afternoon';
}
