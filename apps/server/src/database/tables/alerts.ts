import type { AlertType, Centavos, DevicePlatform, LocalDate, TargetSpan } from '@ffm/models';
import type { Timestamp } from '../../local-time';
import type { Flag } from '../columns';

export interface AlertTables {
  targets: {
    network_id: string;
    company_id: string;
    span: TargetSpan;
    amount: Centavos;
    /** The first day of the last period in which it was reached. */
    reached_in: LocalDate | null;
  };
  /** One event, whoever is told of it. */
  alerts: {
    id: string;
    network_id: string;
    batch_id: string | null;
    /** `AlertFacts`, as JSON. */
    facts: string;
    /** When set, only those who see one of its `alert_companies` see it. */
    about_companies: Flag;
    created_at: Timestamp;
  };
  alert_companies: { network_id: string; alert_id: string; company_id: string; count: number; total: Centavos };
  inboxes: { user_id: string; last_position: number };
  /** An alert in one user's inbox. `position` is its cursor. */
  notifications: { network_id: string; user_id: string; position: number; alert_id: string; read_at: Timestamp | null };
  muted_alerts: { user_id: string; type: AlertType };
  devices: {
    /** Its session's id, so that it goes when the session ends. */
    id: string;
    user_id: string;
    token: string;
    platform: DevicePlatform;
    relayed: Flag;
    updated_at: Timestamp;
  };
  relay_outbox: {
    id: string;
    network_id: string;
    alert_id: string;
    device_id: string;
    attempts: number;
    /** Null once a sender has taken it. */
    due_at: Timestamp | null;
  };
}
