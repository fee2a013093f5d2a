import type { EstablishmentType, Locale, Role } from '@ffm/models';
import type { Generated } from 'kysely';
import type { Timestamp } from '../../local-time';
import type { Flag } from '../columns';

export interface AccountTables {
  users: {
    id: string;
    email: string;
    display_name: string;
    password_hash: string;
    locale: Locale;
    biometric_enabled: Generated<Flag>;
    created_at: Timestamp;
  };
  /** One sign-in on one device. Deleting it ends all of its tokens. */
  sessions: { id: string; user_id: string; created_at: Timestamp };
  session_tokens: {
    hash: string;
    session_id: string;
    kind: 'access' | 'refresh' | 'inbox' | 'signOut';
    expires_at: Timestamp;
    /** The refresh token that was traded for this one. */
    parent_hash: string | null;
    /** When the client showed that it had moved on from this refresh token. */
    retired_at: Timestamp | null;
  };
  password_resets: { user_id: string; hash: string; expires_at: Timestamp };
  auth_attempts: {
    id: string;
    kind: 'password' | 'reset' | 'invite';
    email_hash: string;
    address_hash: string;
    expires_at: Timestamp;
  };
  /** A request loses its user when it is carried out, so one that has a user is open. */
  deletion_requests: {
    id: string;
    user_id: string | null;
    status: 'open' | 'done';
    requested_at: Timestamp;
    due_at: Timestamp;
  };
  networks: {
    id: string;
    name: string;
    holding_cnpj: string | null;
    time_zone: string;
    created_by: string | null;
    created_at: Timestamp;
  };
  companies: {
    id: string;
    network_id: string;
    legal_name: string;
    trade_name: string | null;
    cnpj: string;
    segment: string;
    establishment_type: EstablishmentType;
    active: Flag;
  };
  terminals: {
    id: string;
    network_id: string;
    company_id: string;
    code: string;
    /** The code as it is compared: see `codeKeyOf`. */
    code_key: string;
    label: string;
    active: Flag;
    /** Stands for it in its company's sales. Null until its first sale. */
    sales_key: number | null;
  };
  memberships: {
    id: string;
    network_id: string;
    /** Null until the invite is accepted. */
    user_id: string | null;
    invited_email: string;
    role: Role;
    /** A choice of its own, so that an emptied list of companies never comes to mean all of them. */
    all_companies: Flag;
    status: 'pending' | 'active' | 'revoked';
    invited_by: string | null;
    invite_hash: string | null;
    invite_expires_at: Timestamp | null;
    created_at: Timestamp;
  };
  membership_companies: { network_id: string; membership_id: string; company_id: string };
  feed_keys: {
    id: string;
    network_id: string;
    company_id: string;
    hash: string;
    label: string;
    created_at: Timestamp;
    last_used_at: Timestamp | null;
  };
}
