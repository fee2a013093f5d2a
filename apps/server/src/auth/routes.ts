import { authEndpoints, type SignedIn } from '@ffm/models';
import { ApiError } from '../http/api-error';
import { route, type Call, type Route } from '../http/route';
import { resetLetter } from '../mail/letters';
import { sendMail } from '../mail/send';
import { checkCredentials, confirmPassword } from './credentials';
import { changePassword, findResettingUser, finishReset, resetUrlOf, startReset } from './password-changes';
import { hashNewPassword } from './passwords';
import { dropCookie, handOver, presentedToken } from './refresh-cookie';
import { registerUser, requireMayRegister } from './registration';
import { rotateTokens, signIn, signOut, type NewSession } from './sessions';
import { attemptOf, countAttempt } from './throttle';
import { toUser, type UserRow } from './users';

/** A browser holds one session, so the one that the new cookie replaces is ended. */
async function welcome(call: Call<typeof authEndpoints.login>, user: UserRow, tokens: NewSession): Promise<SignedIn> {
  const replaced = presentedToken(call);
  if (replaced) await call.run(signOut, { token: replaced });
  return { ...handOver(call, tokens), signOutToken: tokens.signOutToken, user: toUser(user) };
}

export const authRoutes: Route[] = [
  route(authEndpoints.options, async ({ settings }) => ({
    registrationOpen: settings.allowRegistration,
    mailEnabled: settings.mail !== undefined,
  })),

  route(authEndpoints.register, async (call) => {
    const { email, password, displayName, locale = 'pt-BR' } = call.body;
    await requireMayRegister(call.db, call.settings, call.body);
    const fields = { email, locale, display_name: displayName, password_hash: await hashNewPassword(password, email) };
    const { user, tokens } = await call.run(registerUser, fields);
    return welcome(call, user, tokens);
  }),

  route(authEndpoints.login, async (call) => {
    const user = await checkCredentials(call, call.body);
    if (!user) throw new ApiError('invalid_credentials');
    return welcome(call, user, await call.run(signIn, user));
  }),

  route(authEndpoints.refresh, async (call) => {
    const token = presentedToken(call);
    const tokens = token && (await call.run(rotateTokens, { token }));
    if (!tokens) throw new ApiError('session_expired');
    return handOver(call, tokens);
  }),

  route(authEndpoints.logout, async (call) => {
    const token = call.body.signOutToken ?? presentedToken(call);
    if (token) await call.run(signOut, { token });
    dropCookie(call);
  }),

  route(authEndpoints.forgotPassword, async (call) => {
    const { settings, run, body, request } = call;
    if (!settings.mail) throw new ApiError('mail_disabled');
    await run(countAttempt, attemptOf('reset', body.email, request.ip));
    const reset = await run(startReset, body);
    // Not awaited: the wait would tell that the address has an account.
    if (reset) void sendMail(call, body.email, resetLetter(reset.user.locale, resetUrlOf(settings, reset.token)));
  }),

  route(authEndpoints.resetPassword, async ({ db, run, body: { token, newPassword } }) => {
    const { email } = await findResettingUser(db, token);
    await run(finishReset, { token, passwordHash: await hashNewPassword(newPassword, email) });
  }),

  route(authEndpoints.changePassword, async (call) => {
    const { session, body } = call;
    const user = await confirmPassword(call, session.userId, body.currentPassword);
    const passwordHash = await hashNewPassword(body.newPassword, user.email);
    await call.run(changePassword, { user, passwordHash, keptSessionId: session.id });
  }),
];
