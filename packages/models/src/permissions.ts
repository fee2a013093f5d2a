import { z } from 'zod';

export const roleSchema = z.enum(['admin', 'controller', 'manager']);
export type Role = z.infer<typeof roleSchema>;

/** What a membership grants: a role, over all companies or over a list of them. */
export interface Grant {
  role: Role;
  allCompanies: boolean;
}

const permissions = {
  read: () => true,
  editTransactions: () => true,
  import: ({ role }) => role !== 'manager',
  editTargets: ({ role }) => role !== 'manager',
  // Product costs and accounts are shared by every company of the network.
  editCatalog: ({ role, allCompanies }) => role !== 'manager' && allCompanies,
  administer: ({ role }) => role === 'admin',
} satisfies Record<string, (grant: Grant) => boolean>;

export type Permission = keyof typeof permissions;

export function can(grant: Grant, permission: Permission): boolean {
  return permissions[permission](grant);
}
