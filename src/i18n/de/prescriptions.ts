import type { prescriptions as english } from '../en/prescriptions';

export const prescriptions: typeof english = {
  followUpDue: 'Folgeverordnung fällig',
  expiresToday: 'Läuft heute ab',
  expiresIn_one: 'Läuft morgen ab',
  expiresIn_other: 'Läuft in {{count}} Tagen ab',
  expired: 'Abgelaufen',
  allUsed: 'Alle genutzt',
  unitsLeft: '{{count}} übrig',
  unitsUnused: '{{count}} ungenutzt',
};
