import { deleteInvitationsExpiredBefore } from '../repositories/invitationRepository.js';
import { deleteExpiredSessions } from '../repositories/sessionRepository.js';
import { deleteExpiredSignInCodes } from '../repositories/signInCodeRepository.js';

// While its row exists, an expired invitation is reported as expired rather than as unknown.
const EXPIRED_INVITATION_RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

export async function purgeExpiredRows(pool) {
  await deleteExpiredSignInCodes(pool);
  await deleteExpiredSessions(pool);
  await deleteInvitationsExpiredBefore(pool, Date.now() - EXPIRED_INVITATION_RETENTION_MS);
}
