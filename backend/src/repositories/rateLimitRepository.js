/** Deletes the counters of `keyHashes` under every limit. A row's key is "name:keyHash". */
export async function deleteRateLimitRows(client, keyHashes) {
  await client.query("DELETE FROM rate_limits WHERE split_part(key, ':', 2) = ANY ($1)", [
    keyHashes,
  ]);
}
