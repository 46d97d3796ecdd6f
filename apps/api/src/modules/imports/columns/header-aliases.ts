import type { ImportField } from '@openside/domain';

/**
 * English and French headers, comma-separated. Case, accents, word order, plurals, units and words
 * such as "date" and "de" do not matter, so "naissance" also covers "Date de naissance".
 */
export const HEADER_ALIASES: Record<ImportField, string> = {
  fullName: `full name, player name, client name, athlete name, nom complet, nom prénom,
    nom joueur, nom client, name surname, first last name, first name last name`,
  firstName:
    'first name, given name, forename, christian name, player first name, prénom, prénom joueur',
  lastName:
    'last name, surname, family name, player last name, player surname, nom famille, patronyme',
  type: 'type, client type',
  birthDate:
    'birth, birthdate, date of birth, birthday, born, dob, naissance, date de naissance, naiss, ddn, né, née',
  positions: `position, pos, playing position, player position, main position, primary position,
    secondary position, second position, other position, poste, poste principal, poste secondaire,
    autre poste`,
  nationality: `nationality, nationalities, second nationality, citizenship, nat, nationalité,
    autre nationalité`,
  club: 'club, club name, team, team name, équipe, nom club',
  jiffStatus: 'jiff, jiff status, statut jiff',
  phone: `phone, phone number, telephone number, mobile, mobile phone, mobile number, cell,
    cell phone, téléphone, tél, numéro téléphone, portable, téléphone portable, tél portable, gsm`,
  email: 'email, mail, email address, courriel, mél, adresse email, adresse mail',
  heightCm: 'height, ht, taille',
  weightKg: 'weight, wt, poids',
  mandateEndDate: `mandate end, mandate expiry, mandate expires, mandate until, representation end,
    fin mandat, échéance mandat, expiration mandat`,
  contractStartDate: 'contract start, contract from, début contrat',
  contractEndDate: `contract end, contract expiry, contract expires, contract expiration,
    contract until, guaranteed end, fin contrat, échéance contrat, expiration contrat,
    contrat jusqu’au, sous contrat jusqu’au`,
  sport: 'sport',
  clubCountry: 'club country, pays club',
  archived: 'archived, archivé',
};

/** Headers that map to their field only when no column has one of its `HEADER_ALIASES`. */
export const FALLBACK_HEADER_ALIASES: Partial<Record<ImportField, string>> = {
  fullName: 'name, nom, player, client, athlete, joueur, joueuse, identité',
  positions: 'role, fonction',
  nationality: 'country, nation, pays',
  contractStartDate: 'start, début',
  contractEndDate: 'end, expiry, expires, fin, échéance',
};
