import { requestSession, revokeSession } from '../api/accountApi';
import { AppError } from '../errors';

/** Best effort: a token that cannot be revoked expires on the server after 30 days without use. */
export function revokeToken(services, token) {
  revokeSession(services, token).catch(() => {});
}

/** @returns {Promise<{ user: object, token: string }>} */
export async function authenticateAccount(services, credentials) {
  const { user, token } = await requestSession(services, credentials);
  if (user.role === 'admin') {
    revokeToken(services, token);
    throw new AppError('admin_account', 'role must be rep or supervisor, received admin');
  }
  return { user, token };
}
