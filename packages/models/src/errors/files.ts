export const fileErrors = {
  too_many_rows: [413, 'A file takes up to 20,000 rows. Split it by period or by company'],
  too_many_upload_rows: [413, 'An upload takes up to 200,000 rows. Send fewer files at a time'],
  too_many_documents: [413, 'An upload takes up to 5,000 documents'],
  unpacked_too_large: [413, 'An upload takes up to 200 MB once unpacked'],
  columns_missing: [422, 'The file lacks a column that the import needs'],
  file_unusable: [422, 'The file cannot be read'],
} as const;

/** Errors and warnings about a file or one of its rows, in English. `{{name}}` stands for one of its values. */
export const fileProblems = {
  // A whole file
  file_empty: 'The file is empty',
  file_no_header: 'The table has no header. Add a first row that names its columns',
  file_not_a_table: 'This is not a CSV or .xlsx table',
  file_old_spreadsheet: 'This spreadsheet is in an old format or has a password. Save it as .xlsx or CSV',
  file_damaged_spreadsheet: 'The spreadsheet cannot be opened. Save it again as .xlsx or CSV',
  file_too_wide: 'The table has more than 256 columns',
  xml_too_large: 'An XML file takes up to 5 MB',
  zip_damaged: 'The ZIP is damaged or cut off',
  zip_entry_damaged: 'This file is damaged inside the ZIP',
  zip_entry_locked: 'This file has a password, or a compression that is not supported. Unzip it first',
  zip_too_deep: 'ZIPs may be nested up to three deep',
  zip_without_xml: 'The ZIP holds no XML file. If it holds a spreadsheet, unzip it first',

  // A row
  row_extra_cells: 'The row has more cells than the header. A value may hold the separator without quotes',
  row_date_missing: 'The date is missing',
  row_date_invalid: '"{{value}}" is not a valid date in the format of this file',
  row_time_invalid: '"{{value}}" is not a valid time',
  row_cnpj_missing: 'The CNPJ is missing',
  row_cnpj_invalid: '"{{value}}" is not a valid CNPJ',
  row_cnpj_ruined: 'A spreadsheet turned the CNPJ into "{{value}}". Export again with that column as text',
  row_company_unknown: 'None of your companies has the CNPJ {{value}}',
  row_company_other: 'The CNPJ {{value}} is not that of the company chosen for the file',
  row_company_inactive: 'The company with the CNPJ {{value}} is deactivated',
  row_amount_missing: 'The amount is missing',
  row_amount_invalid: '"{{value}}" is not a valid amount in the format of this file',
  row_quantity_invalid: '"{{value}}" is not a valid quantity',
  row_number_ambiguous: '"{{value}}" may have thousands or decimals. Choose the number format',
  row_number_exponent: 'A spreadsheet rounded a number to "{{value}}". Format that column as a number, and save again',
  row_payment_missing: 'The payment method is missing',
  row_status_unknown: 'The status "{{value}}" is not known',
  row_id_ruined: 'A spreadsheet turned a code into "{{value}}". Export again with that column as text',
  row_text_too_long: '"{{value}}" is too long for its column',
  row_sale_failed: 'Another row of this sale has an error, on line {{line}}',
  row_totals_ambiguous: "The total may be each line's or the whole sale's. Choose which",
  row_cancellation_ambiguous: 'This sale is listed as valid and as cancelled. Choose what the cancelled row does',
  row_totals_differ: 'The rows of this sale do not repeat the same total',
  row_sale_conflict: 'The sale {{value}} is already stored with another total, {{stored}}',
  row_sale_id_needed: "These rows repeat one sale's total. Pick the column with the sale's number",
  row_account_missing: 'The account is missing',
  row_account_unknown: 'The account "{{value}}" is not in the chart of accounts',
  row_account_ambiguous: '"{{value}}" fits more than one account. Use its exact code',
  row_account_archived: 'The account "{{value}}" is archived',
  row_direction_missing:
    'Nothing says whether this is a credit or a debit. Add a direction column, or a minus to debits',
  row_direction_unknown: '"{{value}}" is neither a credit nor a debit',
  row_direction_conflict: 'The row reads as both a credit and a debit. Check its sign and its columns',

  // A document
  nfce_expected: 'This is not an NFC-e. Invoices from suppliers are imported as invoices',
  nfce_unconfirmed: 'This NFC-e has no authorization protocol',

  // Warnings
  payment_unknown: 'The payment method "{{value}}" is not known, and counts as "other"',
  channel_unknown: 'The channel "{{value}}" is not known, and counts as "counter"',
  stated_total_differs: "The file's total line says {{stated}}, but its valid rows add up to {{sum}}",
  dates_may_be_month_first: 'Dates such as {{value}} were read day first. Check that the month does not come first',
  dates_may_be_day_first: 'Dates such as {{value}} were read month first. Check that the day does not come first',
  dates_read_month_first: 'Dates were read month first, because {{value}} cannot be read day first',
  dates_in_future: 'Some dates are in the future, starting on this line',
  refund_of_cancelled_sale:
    'The sale {{value}} of {{total}} is cancelled in full, so its refund of {{refund}} is not taken out as well',
  net_amount_used: 'The file has no gross amount, so the column "{{value}}" was used',
  column_rivalled: 'The column "{{value}}" was used, but "{{other}}" could hold the same field. Check the columns',
  sheet_skipped: 'This sheet was not read, because its columns are not those of the main table',
  nfce_test: 'Test documents are not sales',
} as const;

export type FileProblemCode = keyof typeof fileProblems;
