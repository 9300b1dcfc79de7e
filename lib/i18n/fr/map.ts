import type { map as english } from '@/lib/i18n/en/map';

export const map: typeof english = {
  label: 'Carte',
  outline: 'Tracé approximatif',
  offline: 'Hors ligne : tracé seul',
  position: 'Votre position',
  start: 'Départ',
  finish: 'Arrivée',
  startAndFinish: 'Départ et arrivée',
  night: 'Nuit {{number}}',
  selectedPoint: 'Point sélectionné sur le profil',
  recenter: 'Recentrer la carte',
  zoom: 'Zoom de la carte',
  zoomIn: 'Zoom avant',
  zoomOut: 'Zoom arrière',
  sheet: {
    label: 'Hauteur du panneau',
    low: 'Réduit',
    middle: 'Mi-hauteur',
    high: 'Agrandi',
  },
  chart: {
    profile: 'Profil altimétrique, de {{min}} à {{max}}',
    noElevation: 'Aucune donnée d’altitude',
    elevationLegend: 'Altitude, {{unit}}',
    speedLegend: 'Vitesse, {{speed}} en moyenne',
    activity: 'Vitesse et altitude le long de la trace',
    noActivityData: 'Cette trace est trop courte pour un graphique.',
    comparison: 'Profils altimétriques : {{names}}',
  },
};
