import type { Credentials, Session } from '@openside/domain';

import type { ApiResult } from '../api-result';
import type { CoreServices } from '../core-services';

export interface AuthService {
  signIn(credentials: Credentials): Promise<ApiResult<Session>>;
}

export function createAuthService({ http, session }: CoreServices): AuthService {
  return {
    async signIn(credentials) {
      const result = await http.sendPublicRequest<Session>({
        method: 'POST',
        url: '/auth/login',
        data: credentials,
      });
      if (result.ok) await session.beginSession(result.data);
      return result;
    },
  };
}
