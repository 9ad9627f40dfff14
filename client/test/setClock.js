const readSystemTime = Date.now;

/** Makes the clock run from `time`, a local date and time. */
export function setClock(time) {
  const offsetMs = Date.parse(time) - readSystemTime();
  jest.spyOn(Date, 'now').mockImplementation(() => readSystemTime() + offsetMs);
}
