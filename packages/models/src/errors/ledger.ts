export const ledgerErrors = {
  account_archived: [409, 'This account is archived and takes no new entries'],
  account_code_taken: [409, 'Another account has this code'],
  chart_changed: [409, 'An account was deleted or archived after the preview. Upload the file again'],
  too_many_accounts: [409, 'A chart holds up to 1,000 accounts'],
  transaction_imported: [409, 'An imported entry cannot be changed. Undo its import instead'],
} as const;
