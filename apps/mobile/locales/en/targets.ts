export const targets = {
  intro: 'Everyone who sees a company is alerted when its sales reach a target. Tap a company to set its targets.',
  readOnly: 'You are alerted when sales reach a target. Administrators and controllers set them.',
  hint: 'Leave it empty for no target',
  spans: { day: 'Daily target', month: 'Monthly target' },
  empty: { title: 'No active companies', text: 'Targets are set for each company, so add one first.' },
};
