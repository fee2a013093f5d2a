export const importErrors = {
  no_file: [400, 'Attach at least one file'],
  nothing_to_import: [409, 'This import would change nothing'],
  import_not_committed: [409, 'This import was never confirmed'],
  preview_outdated: [409, 'Your companies changed after the preview. Upload the file again'],
  upload_too_large: [413, 'An upload takes up to 100 MB and 5,000 files'],
  uploads_busy: [429, 'Other uploads are still being read. Try again in a moment'],
} as const;
