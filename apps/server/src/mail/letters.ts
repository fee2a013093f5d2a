import { INVITE_DAYS, RESET_MINUTES, type Locale } from '@ffm/models';

/** Plain text only, so that a name typed by a user can never be markup. */
export interface Letter {
  subject: string;
  text: string;
}

export interface Invitation {
  inviter: string;
  network: string;
  url: string;
  code: string;
}

function letter(subject: string, ...paragraphs: string[]): Letter {
  return { subject, text: paragraphs.join('\n\n') };
}

export function inviteLetter(locale: Locale, { inviter, network, url, code }: Invitation): Letter {
  return locale === 'en'
    ? letter(
        `Invitation to ${network}`,
        `${inviter} invited you to ${network} on Franchise Financial Management. Open this link to join:`,
        url,
        `In the phone app, you can enter this code instead: ${code}`,
        `The invite works once, for this email address, within ${INVITE_DAYS} days.`,
      )
    : letter(
        `Convite para ${network}`,
        `${inviter} convidou você para ${network} no Gestão de Franquias. Abra este link para participar:`,
        url,
        `No aplicativo, você também pode digitar este código: ${code}`,
        `O convite vale uma vez, para este e-mail, por ${INVITE_DAYS} dias.`,
      );
}

export function resetLetter(locale: Locale, url: string): Letter {
  return locale === 'en'
    ? letter(
        'Reset your password',
        'Open this link to choose a new password for Franchise Financial Management:',
        url,
        `It works once, within ${RESET_MINUTES} minutes. If you did not ask for it, ignore this message.`,
      )
    : letter(
        'Redefina sua senha',
        'Abra este link para escolher uma nova senha no Gestão de Franquias:',
        url,
        `Ele vale uma vez, por ${RESET_MINUTES} minutos. Se você não fez o pedido, ignore esta mensagem.`,
      );
}
