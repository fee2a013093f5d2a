import { inviteEndpoints, memberEndpoints, type Invite } from '@ffm/models';
import { attemptOf, countAttempt } from '../auth/throttle';
import { readUser } from '../auth/users';
import { route, type Route } from '../http/route';
import type { Scope } from '../http/scope';
import { inviteLetter } from '../mail/letters';
import { sendMail } from '../mail/send';
import type { Services } from '../services';
import { acceptInvite, findInvite, inviteMember, renewInvite, type IssuedInvite } from './invites';
import { listMembers, revokeMember, updateMember } from './memberships';

type Inviting = Services & { scope: Scope; request: { ip: string } };

/** Anyone may create a network, so invites must not turn the operator's mail server into a source of spam. */
async function mayMail({ settings, run, request }: Inviting, email: string): Promise<boolean> {
  if (!settings.mail) return false;
  return run(countAttempt, attemptOf('invite', email, request.ip)).then(
    () => true,
    () => false,
  );
}

/** Adds the link, and mails it where the server can. An invite that could not be mailed still stands. */
async function deliver(call: Inviting, invite: IssuedInvite): Promise<Invite> {
  const { db, settings, scope } = call;
  const code = invite.inviteToken;
  const url = `${settings.publicUrl}/invite#${code}`;
  const { locale, display_name: inviter } = await readUser(db, scope.userId);
  const { networkName: network } = await findInvite(db, code);
  const letter = inviteLetter(locale, { inviter, network, url, code });
  const mailed = (await mayMail(call, invite.email)) && (await sendMail(call, invite.email, letter));
  return { ...invite, inviteUrl: url, mailed };
}

export const memberRoutes: Route[] = [
  route(memberEndpoints.list, async ({ db, scope }) => ({ items: await listMembers(db, scope) })),
  route(memberEndpoints.invite, async (call) =>
    deliver(call, await call.run(inviteMember, { ...call.body, scope: call.scope })),
  ),
  route(memberEndpoints.renewInvite, async (call) =>
    deliver(call, await call.run(renewInvite, { ...call.params, scope: call.scope })),
  ),
  route(memberEndpoints.update, ({ run, scope, params, body }) =>
    run(updateMember, { ...params, scope, change: body }),
  ),
  route(memberEndpoints.revoke, ({ run, scope, params }) => run(revokeMember, { ...params, scope })),
  route(inviteEndpoints.preview, ({ db, body }) => findInvite(db, body.token)),
  route(inviteEndpoints.accept, ({ run, session, body }) => run(acceptInvite, { ...body, userId: session.userId })),
];
