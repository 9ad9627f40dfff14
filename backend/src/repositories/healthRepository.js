export async function pingDatabase(client) {
  await client.query('SELECT 1');
}
