import { addDays, completeCnpj, type Company, type Network, type PaymentMethod, type User } from '@ffm/models';
import { localDateAt } from '@/utils/format';

export const PASSWORD = 'correct horse battery';

function company(
  id: string,
  tradeName: string,
  establishmentType: Company['establishmentType'],
  index: number,
): Company {
  const cnpj = completeCnpj(`11222333000${index}`);
  return { id, tradeName, legalName: `${tradeName} Ltda`, cnpj, segment: 'Food', establishmentType, active: true };
}

const utcOffsets = [{ from: 0, minutes: -180 }];

/** A date in the network's zone, counted from today. */
export const day = (offset = 0) => addDays(localDateAt(Date.now(), utcOffsets), offset);

function sale(companyId: string, daysFromToday: number, total: string, paymentMethod: PaymentMethod = 'pix') {
  return { companyId, date: day(daysFromToday), total, paymentMethod };
}

export function freshWorld() {
  const user: User = {
    id: 'owner',
    email: 'owner@example.com',
    displayName: 'Owner',
    biometricEnabled: false,
    locale: 'en',
    createdAt: '2026-01-01T12:00:00.000Z',
  };
  const network: Network = {
    id: 'network',
    name: 'Test Network',
    holdingCnpj: null,
    role: 'admin',
    allCompanies: true,
    timeZone: 'America/Sao_Paulo',
    utcOffsets,
  };
  return {
    user,
    networks: [network],
    companies: [
      company('a', 'Company A', 'store', 1),
      company('b', 'Company B', 'drive_thru', 2),
      company('c', 'Company C', 'store', 3),
    ],
    sales: [
      sale('a', 0, '100.00'),
      sale('a', 0, '50.00', 'cash'),
      sale('b', 0, '50.00'),
      sale('c', -1, '30.00'),
      sale('a', -7, '100.00'),
      sale('b', -7, '60.00'),
    ],
    /** The sign-in stand-in: with this set, every token is refused with 401. */
    sessionRevoked: false,
  };
}

/** What the fakes answer from. Tests change it freely, and each starts with a fresh one. */
export const world = freshWorld();
