/** Runs the domain tests in further time zones. A zone can only be set when the process starts. */
import { spawnSync } from 'node:child_process';

/** East of UTC without DST, west of UTC with DST, and a 30-minute DST change in the southern hemisphere. */
const TIME_ZONES = ['Asia/Tokyo', 'America/New_York', 'Australia/Lord_Howe'];

for (const timeZone of TIME_ZONES) {
  console.log(`TZ=${timeZone}`);
  const { status } = spawnSync(
    process.execPath,
    [require.resolve('jest/bin/jest'), 'src/domain', '--selectProjects', 'node'],
    {
      env: { ...process.env, TZ: timeZone },
      stdio: 'inherit',
    },
  );
  if (status !== 0) {
    process.exitCode = 1;
  }
}
