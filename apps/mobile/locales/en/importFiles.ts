import { fileProblems, type FileProblemCode } from '@ffm/models';

export const importFiles = {
  errors: {
    ...(fileProblems as Record<FileProblemCode, string>),
    row_sale_conflict: 'The sale {{value}} is already stored with another total, {{stored, money}}',
    stated_total_differs: "The file's total line says {{stated, money}}, but its valid rows add up to {{sum, money}}",
    refund_of_cancelled_sale:
      'The sale {{value}} of {{total, money}} is cancelled in full, so its refund of {{refund, money}} is not taken out as well',
    no_file: 'Choose at least one file',
    nothing_to_import: 'This import would change nothing. Its rows may have been imported since the preview',
    sales_too_large: 'These amounts or quantities add up to more than can be stored. Check them',
    import_not_committed: 'This import was never confirmed',
    preview_outdated: 'Your companies changed after the preview',
    upload_too_large: 'An upload takes up to 100 MB and 5,000 files',
    uploads_busy: 'Other uploads are still being read. Try again in a moment',
    too_many_rows: 'A file takes up to 20,000 rows. Split it by period or by company',
    too_many_upload_rows: 'An upload takes up to 200,000 rows. Send fewer files at a time',
    too_many_documents: 'An upload takes up to 5,000 documents',
    unpacked_too_large: 'An upload takes up to 200 MB once unpacked',
    columns_missing: 'The file lacks a column that the import needs',
    file_unusable: 'The file cannot be read',
  },
};
