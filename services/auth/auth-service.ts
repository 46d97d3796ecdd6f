import type {
  Credentials,
  InviteAcceptance,
  InviteDetails,
  PasswordChange,
  PasswordReset,
  Session,
} from '@openside/domain';

import type { ApiResult } from '../api-result';
import type { CoreServices } from '../core-services';
import { erasePasswordVerifier, storePasswordVerifier } from './password-verifier';

export interface AuthService {
  signIn(credentials: Credentials): Promise<ApiResult<Session>>;
  lookUpInvite(token: string): Promise<ApiResult<InviteDetails>>;
  /** Signs in as the invited agent, in place of any agent who is signed in. */
  acceptInvite(acceptance: InviteAcceptance): Promise<ApiResult<Session>>;
  requestResetCode(email: string): Promise<ApiResult<unknown>>;
  /** Sets the password and signs in. */
  resetPassword(reset: PasswordReset): Promise<ApiResult<Session>>;
  changePassword(change: PasswordChange): Promise<ApiResult<unknown>>;
}

export function createAuthService(core: CoreServices): AuthService {
  const { http, session } = core;

  function postPublicRequest<Data>(url: string, data: object): Promise<ApiResult<Data>> {
    return http.sendPublicRequest({ method: 'POST', url, data });
  }

  async function requestSession(
    url: string,
    data: { password: string },
  ): Promise<ApiResult<Session>> {
    const result = await postPublicRequest<Session>(url, data);
    if (result.ok) {
      await session.beginSession(result.data);
      void storePasswordVerifier(core, data.password);
    }
    return result;
  }

  return {
    signIn: (credentials) => requestSession('/auth/login', credentials),
    lookUpInvite: (token) => postPublicRequest('/invites/lookup', { token }),
    acceptInvite: (acceptance) => requestSession('/invites/accept', acceptance),
    requestResetCode: (email) => postPublicRequest('/auth/password-reset', { email }),
    resetPassword: (reset) => requestSession('/auth/password-reset/confirm', reset),
    async changePassword(data) {
      const result = await http.sendRequest({ method: 'POST', url: '/auth/change-password', data });
      if (result.ok) {
        // The app may be closed before the new verifier is ready; the old password must not unlock.
        await erasePasswordVerifier(core);
        void storePasswordVerifier(core, data.newPassword);
      }
      return result;
    },
  };
}
