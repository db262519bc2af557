import type { ApiClient } from './client';
import type { Schemas } from './types';

export function createAuthApi({ http, send }: ApiClient) {
  return {
    signUp: (body: Schemas['SignUpRequest']) =>
      send(signal => http.POST('/auth/signup', { body, signal })),
    signIn: (body: Schemas['SignInRequest']) =>
      send(signal => http.POST('/auth/login', { body, signal })),
    signOut: () => send(signal => http.POST('/auth/logout', { signal })),
    resendVerification: () => send(signal => http.POST('/auth/resend', { signal })),
    startPhoneLink: (body: Schemas['PhoneNumber']) =>
      send(signal => http.POST('/auth/phone/start', { body, signal })),
    confirmPhoneLink: (body: Schemas['ConfirmPhoneRequest']) =>
      send(signal => http.POST('/auth/phone/confirm', { body, signal })),
    startRecovery: (body: Schemas['RecoverRequest']) =>
      send(signal => http.POST('/auth/recover', { body, signal })),
  };
}
