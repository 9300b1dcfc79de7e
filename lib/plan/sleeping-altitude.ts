export interface NightAltitude {
  altM: number | null;
  restDayCount: number;
}

const HIGH_ALTITUDE_M = 3000;
/** The average gain in sleeping altitude allowed for each night above HIGH_ALTITUDE_M. */
const MAX_AVERAGE_GAIN_M = 450;
/** The gain allowed over the highest earlier night. */
const MAX_SINGLE_GAIN_M = 600;

/**
 * Returns, for each night, whether it is too high too soon. It assumes a hiker who starts the
 * trek unacclimatised, and skips nights of unknown altitude.
 */
export function findRapidAscents(nights: readonly NightAltitude[]): boolean[] {
  let highNightCount = 0;
  let highestAltM = HIGH_ALTITUDE_M;
  return nights.map(({ altM, restDayCount }) => {
    if (altM === null || altM <= HIGH_ALTITUDE_M) return false;

    const maxAltM = Math.min(
      HIGH_ALTITUDE_M + MAX_AVERAGE_GAIN_M * (highNightCount + 1),
      highestAltM + MAX_SINGLE_GAIN_M,
    );
    highNightCount += 1 + restDayCount;
    highestAltM = Math.max(highestAltM, altM);
    return altM > maxAltM;
  });
}
