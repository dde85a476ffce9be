import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'job';
const CHECK_EVERY_MS = 5000;

let waits = 0;
let hasWorked = false;
let check: ReturnType<typeof setInterval> | null = null;

// Both calls fail while there is no activity, and then there is no screen to keep on.
const ignore = () => {};

function letSleepIfIdle(): void {
  if (check && waits === 0 && !hasWorked) {
    clearInterval(check);
    check = null;
    deactivateKeepAwake(TAG).catch(ignore);
  }
  hasWorked = false;
}

/** Keeps the screen on during `work` and a little after, so that a job's many short waits count as one. */
export async function awakeDuring<T>(work: () => Promise<T>): Promise<T> {
  if (!check) {
    check = setInterval(letSleepIfIdle, CHECK_EVERY_MS);
    activateKeepAwakeAsync(TAG).catch(ignore);
  }
  waits++;
  try {
    return await work();
  } finally {
    waits--;
    hasWorked = true;
  }
}
