export const SPORTS = ['rugby', 'football'] as const;
export type Sport = (typeof SPORTS)[number];

export interface Position {
  code: string;
  sport: Sport;
  label: string;
  /** English and French names other than `code` and `label`. */
  aliases: string[];
  /** The codes that a group contains; absent for a single position. */
  memberCodes?: string[];
}

const RUGBY_POSITIONS: Omit<Position, 'sport'>[] = [
  {
    code: 'PROP',
    label: 'Prop',
    aliases: ['pilier'],
    memberCodes: ['LOOSEHEAD_PROP', 'TIGHTHEAD_PROP'],
  },
  { code: 'LOOSEHEAD_PROP', label: 'Loosehead prop', aliases: ['loosehead', 'pilier gauche'] },
  { code: 'HOOKER', label: 'Hooker', aliases: ['talonneur', 'talon'] },
  { code: 'TIGHTHEAD_PROP', label: 'Tighthead prop', aliases: ['tighthead', 'pilier droit'] },
  {
    code: 'FRONT_ROW',
    label: 'Front row',
    aliases: ['1ère ligne', '1re ligne', '1e ligne', 'première ligne'],
    memberCodes: ['LOOSEHEAD_PROP', 'HOOKER', 'TIGHTHEAD_PROP'],
  },
  {
    code: 'LOCK',
    label: 'Lock',
    aliases: ['second row', '2nd row', '2ème ligne', '2e ligne', 'deuxième ligne', 'seconde ligne'],
  },
  {
    code: 'BACK_ROW',
    label: 'Back row',
    aliases: ['loose forward', 'back rower', '3ème ligne', '3e ligne', 'troisième ligne'],
    memberCodes: ['FLANKER', 'NUMBER_8'],
  },
  {
    code: 'FLANKER',
    label: 'Flanker',
    aliases: [
      'openside flanker',
      'blindside flanker',
      'openside',
      'blindside',
      '3ème ligne aile',
      '3e ligne aile',
      'troisième ligne aile',
    ],
  },
  {
    code: 'NUMBER_8',
    label: 'Number 8',
    aliases: [
      'no 8',
      'n°8',
      'number eight',
      'numéro 8',
      '3ème ligne centre',
      '3e ligne centre',
      'troisième ligne centre',
    ],
  },
  { code: 'SCRUM_HALF', label: 'Scrum-half', aliases: ['demi de mêlée', 'mêlée'] },
  {
    code: 'FLY_HALF',
    label: 'Fly-half',
    aliases: [
      'out-half',
      'stand-off',
      'outside half',
      'first five-eighth',
      'demi d’ouverture',
      'ouverture',
      'ouvreur',
    ],
  },
  {
    code: 'CENTRE',
    label: 'Centre',
    aliases: [
      'center',
      'inside centre',
      'outside centre',
      'trois-quarts centre',
      'premier centre',
      'second centre',
    ],
  },
  { code: 'WING', label: 'Wing', aliases: ['winger', 'ailier', 'trois-quarts aile'] },
  { code: 'FULL_BACK', label: 'Full-back', aliases: ['arrière'] },
];

const FOOTBALL_POSITIONS: Omit<Position, 'sport'>[] = [
  {
    code: 'GK',
    label: 'Goalkeeper',
    aliases: ['keeper', 'gardien', 'gardien de but', 'goalie', 'gardienne'],
  },
  {
    code: 'DF',
    label: 'Defender',
    aliases: ['défenseur', 'arrière'],
    memberCodes: ['CB', 'LB', 'RB', 'LWB', 'RWB'],
  },
  {
    code: 'CB',
    label: 'Centre-back',
    aliases: [
      'center back',
      'central defender',
      'défenseur central',
      'arrière central',
      'centre-half',
      'DC',
    ],
  },
  {
    code: 'LB',
    label: 'Left-back',
    aliases: ['arrière gauche', 'latéral gauche', 'défenseur gauche', 'DG'],
  },
  {
    code: 'RB',
    label: 'Right-back',
    aliases: ['arrière droit', 'latéral droit', 'défenseur droit', 'DD'],
  },
  { code: 'LWB', label: 'Left wing-back', aliases: ['piston gauche'] },
  { code: 'RWB', label: 'Right wing-back', aliases: ['piston droit'] },
  {
    code: 'MF',
    label: 'Midfielder',
    aliases: ['midfield', 'milieu', 'milieu de terrain'],
    memberCodes: ['CDM', 'CM', 'CAM', 'LM', 'RM'],
  },
  {
    code: 'CDM',
    label: 'Defensive midfielder',
    aliases: ['DM', 'defensive midfield', 'milieu défensif', 'MDC'],
  },
  {
    code: 'CM',
    label: 'Central midfielder',
    aliases: ['central midfield', 'milieu central', 'milieu relayeur', 'centre midfield', 'MC'],
  },
  {
    code: 'CAM',
    label: 'Attacking midfielder',
    aliases: ['AM', 'attacking midfield', 'milieu offensif', 'meneur de jeu', 'MOC'],
  },
  { code: 'LM', label: 'Left midfielder', aliases: ['left midfield', 'milieu gauche'] },
  { code: 'RM', label: 'Right midfielder', aliases: ['right midfield', 'milieu droit'] },
  { code: 'FW', label: 'Forward', aliases: ['attaquant'], memberCodes: ['LW', 'RW', 'ST'] },
  {
    code: 'LW',
    label: 'Left winger',
    aliases: ['left wing', 'ailier gauche', 'AG', 'winger', 'ailier'],
  },
  {
    code: 'RW',
    label: 'Right winger',
    aliases: ['right wing', 'ailier droit', 'AD', 'winger', 'ailier'],
  },
  {
    code: 'ST',
    label: 'Striker',
    aliases: ['CF', 'centre-forward', 'avant-centre', 'buteur', 'center forward', 'BU'],
  },
];

export const POSITIONS: readonly Position[] = [
  ...RUGBY_POSITIONS.map((position): Position => ({ ...position, sport: 'rugby' })),
  ...FOOTBALL_POSITIONS.map((position): Position => ({ ...position, sport: 'football' })),
];
