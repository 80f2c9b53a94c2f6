/** Names of the fictional sites that sample posts link to, by domain. */
export const OUTLET_NAMES = {
  'dailymarvel.example': 'The Daily Marvel',
  'dogear.example': 'Dog-Ear',
  'eveningsignal.example': 'Evening Signal',
  'fieldnotes.example': 'Field Notes',
  'northcourier.example': 'The North Courier',
  'offbyone.example': 'Off by One',
  'parallax.example': 'Parallax',
  'saltcellar.example': 'Salt Cellar',
  'theledger.example': 'The Ledger',
  'theturnip.example': 'The Turnip',
  'waymark.example': 'Waymark',
} as const;
