/** Makes the clock run from `time`, a local date and time. */
export function setClock(time) {
  jest.setSystemTime(new Date(time));
}
