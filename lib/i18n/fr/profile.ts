import type { profile as english } from '@/lib/i18n/en/profile';

export const profile: typeof english = {
  hiking: 'Vos randonnées',
  preferences: 'Préférences de trek',
  fitness: 'Forme',
  fitnessHint: 'Détermine vos temps de marche.',
  fitnessDetail: {
    low: 'Un quart de plus que les temps des panneaux',
    medium: 'Les temps des panneaux',
    high: 'Un peu moins que les temps des panneaux',
  },
  offlineMaps: 'Cartes hors ligne',
  display: 'Affichage',
  units: 'Unités',
  unitSystem: { metric: 'Métriques', imperial: 'Impériales' },
  unitDetail: { metric: 'km, m, °C', imperial: 'mi, ft, °F' },
  appearance: 'Apparence',
  appearanceSetting: { system: 'Système', light: 'Claire', dark: 'Sombre' },
  subscription: 'Abonnement',
  about: 'À propos',
  version: 'Hutline {{version}}',
};
