/** The FIFA codes that differ from ISO 3166-1 alpha-3, as `FIFA:country` pairs. */
export const FIFA_CODES = `
  ALG:DZ ANG:AO ARU:AW ASA:AS BAH:BS BAN:BD BER:BM BHU:BT BOT:BW BRU:BN BUL:BG CAM:KH CAY:KY CGO:CG
  CHA:TD CHI:CL CRC:CR CRO:HR CTA:CF DEN:DK EQG:GQ FIJ:FJ GAM:GM GER:DE GRE:GR GRN:GD GUA:GT GUI:GN
  HAI:HT HON:HN KOS:XK KSA:SA KUW:KW KVX:XK LES:LS MAD:MG MAS:MY MRI:MU MTN:MR MYA:MM NCA:NI NED:NL
  NEP:NP NIG:NE OMA:OM PAR:PY PHI:PH PLE:PS POR:PT PUR:PR RSA:ZA SAM:WS SEY:SC SKN:KN SOL:SB SRI:LK
  SUI:CH TAH:PF TAN:TZ TGA:TO TOG:TG TPE:TW TRI:TT UAE:AE URU:UY VAN:VU VIE:VN ZAM:ZM ZIM:ZW
  ENG:GB-ENG NIR:GB-NIR SCO:GB-SCT WAL:GB-WLS`;

/**
 * Demonyms and everyday names that the ISO lists lack, comma-separated. French demonyms are
 * masculine; `findCountryCode` derives them from the feminine.
 */
export const COUNTRY_ALIASES: Record<string, string> = {
  AR: 'Argentine, Argentinian, argentin',
  AT: 'Austrian, autrichien',
  AU: 'Australian, australien',
  BA: 'Bosnia, Bosnia-Herzegovina, Bosnian, Bosnie, bosnien',
  BE: 'Belgian, belge',
  BR: 'Brazilian, brésilien',
  CA: 'Canadian, canadien',
  CD: 'Congo DR, RD Congo, RDC, DRC, Congo-Kinshasa',
  CG: 'Congo, Congo-Brazzaville',
  CH: 'Swiss',
  CI: 'Ivorian, ivoirien',
  CL: 'Chilean, chilien',
  CM: 'Cameroonian, camerounais',
  CO: 'Colombian, colombien',
  CV: 'Cabo Verde, Cape Verdean, cap-verdien',
  DE: 'German, allemand',
  DK: 'Danish, danois',
  DZ: 'Algerian, algérien',
  ES: 'Spanish, espagnol',
  FJ: 'Fijian, Îles Fidji, fidjien',
  FR: 'French, français, franco',
  GB: 'British, Grande-Bretagne, britannique',
  'GB-ENG': 'English, anglais',
  'GB-NIR': 'Northern Irish, nord-irlandais',
  'GB-SCT': 'Scottish, écossais',
  'GB-WLS': 'Welsh, gallois',
  GE: 'Georgian, géorgien',
  GH: 'Ghanaian, ghanéen',
  GN: 'Guinean, guinéen',
  HR: 'Croatian, croate',
  IE: 'Irish, Republic of Ireland, irlandais',
  IT: 'Italian, italien',
  JP: 'Japanese, japonais',
  KR: 'Korea Republic, South Korean, sud-coréen',
  MA: 'Moroccan, marocain',
  ML: 'Malian, malien',
  NA: 'Namibian, namibien',
  NG: 'Nigerian',
  NL: 'Dutch, Holland, Hollande, néerlandais',
  NO: 'Norwegian, norvégien',
  NZ: 'New Zealander, néo-zélandais',
  PL: 'Polish, polonais',
  PT: 'Portuguese, portugais',
  RO: 'Romanian, roumain',
  RS: 'Serbian, serbe',
  RU: 'Russian, russe',
  SE: 'Swedish, suédois',
  SN: 'Senegalese, sénégalais',
  TN: 'Tunisian, tunisien',
  TO: 'Tongan, tongien, tonguien',
  TR: 'Turkish, turc, turque',
  US: 'American, États-Unis, américain',
  UY: 'Uruguayan, uruguayen',
  WS: 'Samoan',
  ZA: 'South African, sud-africain',
  ZW: 'Zimbabwean, zimbabwéen',
};
