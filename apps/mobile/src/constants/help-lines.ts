/**
 * A wrong number does harm, so each one here was found in two public sources, on 2027-01-10.
 * Nobody has dialled them. Leave out whatever two sources don't agree on.
 *
 * Emergency numbers (for an ambulance, where services differ):
 * - https://en.wikipedia.org/wiki/List_of_emergency_telephone_numbers, revision 1377218654, as
 *   extracted by https://github.com/fernando-195/emergency-and-helplines-api
 * - https://github.com/google/libphonenumber, the short-number data of release 9.0.46 for Python
 *
 * Crisis lines:
 * - https://findahelpline.com, its country pages of 2026-04-22, as kept in
 *   https://github.com/craigrallen/world-emergency-hotlines. Names and hours are from there alone.
 * - https://en.wikipedia.org/wiki/List_of_suicide_crisis_lines, revision 1377979426, as extracted
 *   above, unless a line names another source.
 */
export const HELP_LINES: Record<string, HelpLines> = {
  AR: { emergency: '911', name: 'Urgencia de Salud Mental', call: '0800 999 0091' },
  AT: { emergency: '144', name: 'TelefonSeelsorge', call: '142' },
  AU: { emergency: '000', name: 'Lifeline', call: '13 11 14' },
  BE: { emergency: '112', name: 'Télé-Accueil', call: '107' },
  BR: { emergency: '192', name: 'CVV', call: '188' },
  // Second source for texting: https://mentalhealthcommission.ca/catalyst/988-launches-in-canada/
  CA: { emergency: '911', name: 'Suicide Crisis Helpline', call: '988', text: '988' },
  CH: { emergency: '144', name: 'Die Dargebotene Hand', call: '143' },
  CZ: { emergency: '112', name: 'Linka první psychické pomoci', call: '116 123' },
  // Second source: https://github.com/Kouki-odaka/open-helplines
  DE: { emergency: '112', name: 'TelefonSeelsorge', call: '0800 111 0 111' },
  DK: { emergency: '112', name: 'Livslinien', call: '70 201 201', closesAtTimes: true },
  ES: { emergency: '112', name: 'Línea 024', call: '024' },
  FI: { emergency: '112', name: 'MIELI Kriisipuhelin', call: '09 2525 0111' },
  FR: { emergency: '112', name: 'Numéro national de prévention du suicide', call: '3114' },
  GB: { emergency: '999', name: 'Samaritans', call: '116 123' },
  GR: { emergency: '112', name: 'Γραμμή Παρέμβασης για την Αυτοκτονία', call: '1018' },
  HK: { emergency: '999', name: 'The Samaritan Befrienders', call: '2389 2222' },
  HU: { emergency: '112', name: 'Lelki Elsősegély', call: '116 123' },
  IE: { emergency: '112', name: 'Samaritans', call: '116 123' },
  IL: { emergency: '101', name: 'ERAN', call: '1201' },
  IN: { emergency: '112', name: 'Tele MANAS', call: '14416' },
  IS: { emergency: '112', name: 'Hjálparsími Rauða krossins', call: '1717' },
  IT: { emergency: '112', name: 'Telefono Amico Cevita', call: '02 99777' },
  JP: { emergency: '119', name: '＃いのちSOS', call: '0120 061 338' },
  KR: { emergency: '119', name: '자살예방상담전화', call: '109' },
  LT: { emergency: '112', name: 'Vilties linija', call: '116 123' },
  LU: { emergency: '112', name: 'SOS Détresse', call: '45 45 45', closesAtTimes: true },
  LV: { emergency: '112', name: 'Krīzes tālrunis', call: '116 123' },
  MT: { emergency: '112', name: 'Supportline', call: '179' },
  MX: { emergency: '911', name: 'SAPTEL', call: '55 5259 8121' },
  MY: { emergency: '999', name: 'Talian HEAL', call: '15555', closesAtTimes: true },
  NL: { emergency: '112', name: '113 Zelfmoordpreventie', call: '113' },
  NO: { emergency: '113', name: 'Mental Helse', call: '116 123' },
  // Second source for texting: https://www.pegasus.health.nz/?p=6300
  NZ: { emergency: '111', name: 'Need to talk?', call: '1737', text: '1737' },
  PL: { emergency: '112', name: '116sos.pl', call: '116 123' },
  PT: { emergency: '112', name: 'Linha de Prevenção do Suicídio', call: '1411' },
  SE: { emergency: '112', name: 'Självmordslinjen', call: '90101' },
  SG: { emergency: '995', name: 'Samaritans of Singapore', call: '1767' },
  SI: { emergency: '112', name: 'Zaupni telefon Samarijan', call: '116 123' },
  SK: { emergency: '112', name: 'Linka dôvery Nezábudka', call: '0800 800 566' },
  TW: { emergency: '119', name: '安心專線', call: '1925' },
  US: { emergency: '911', name: 'Suicide & Crisis Lifeline', call: '988', text: '988' },
  ZA: { emergency: '10177', name: 'Suicide Crisis Line', call: '0800 567 567' },
};

export interface HelpLines {
  emergency: string;
  /** The crisis line's. */
  name: string;
  call: string;
  text?: string;
  closesAtTimes?: boolean;
}
