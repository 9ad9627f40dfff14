/**
 * As `database.read`, but rejects before its next statement once `signal` is aborted, so that a
 * result that is no longer needed does not delay a write.
 */
export function readAbortably(database, signal, callback) {
  function withAbortCheck(runStatement) {
    return async (sql, parameters) => {
      if (signal?.aborted) {
        throw new Error('the read was aborted by its signal');
      }
      return runStatement(sql, parameters);
    };
  }
  return database.read(({ getAll, getFirst }) =>
    callback({ getAll: withAbortCheck(getAll), getFirst: withAbortCheck(getFirst) }),
  );
}
