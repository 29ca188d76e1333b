import { ApiError } from '../errors.js';
import { authenticateToken } from '../services/sessions.js';

/** Sets `request.user` and `request.token` from the bearer token, or answers 401. */
export function requireBearerToken(context) {
  return (request, _response, next) => {
    const [, token] = request.get('Authorization')?.match(/^Bearer (\S+)$/i) ?? [];
    const user = token && authenticateToken(context, token);
    if (!user) throw new ApiError('unauthorized', 'bearer token is missing, expired or revoked');
    Object.assign(request, { user, token });
    next();
  };
}
