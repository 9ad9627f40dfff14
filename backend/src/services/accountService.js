import { deleteAccountRow } from '../repositories/accountRepository.js';

export async function deleteAccount(pool, accountId) {
  await deleteAccountRow(pool, accountId);
}
