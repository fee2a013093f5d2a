export const settings = {
  device: 'This device',
  biometrics: 'Biometric sign-in',
  biometricsDetail: 'Ask for your fingerprint or face when the app opens',
  language: 'Language',
  languages: { device: 'Same as the device', 'pt-BR': 'Português (Brasil)', en: 'English' },
  leave: {
    row: 'Leave this network',
    title: 'Leave {{name}}?',
    text: 'You will need a new invite to come back.',
    confirm: 'Leave',
  },
  password: {
    title: 'Change password',
    current: 'Current password',
    effect: 'Your other devices will be signed out.',
    done: 'Password changed',
  },
  deletion: {
    title: 'Request data deletion',
    what: "Your account, email address, sessions, devices and alerts are erased. What you imported or entered stays in each network's books, without your name.",
    atOnce: 'This happens at once and cannot be undone.',
    withNetworks:
      'You are the only member of {{names}}, so all its companies, sales, invoices and entries are erased too. It all happens in {{days}} days, and you can cancel until then.',
    blocked: 'You are the last administrator of {{names}}. Make another member an administrator first.',
    submit: 'Delete my data',
    confirmTitle: 'Delete your account?',
    networkTitle: 'Delete {{name}} too?',
    done: 'Your account was deleted',
    open: 'Your account, and any network of which you are the only member, will be deleted on {{date}}.',
    cancel: 'Cancel the deletion',
  },
  errors: {
    deletion_open: 'Your account is waiting to be deleted. Cancel that in Settings first',
  },
};
