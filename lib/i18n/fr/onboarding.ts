import type { onboarding as english } from '@/lib/i18n/en/onboarding';

export const onboarding: typeof english = {
  progress: 'Étape {{number}} sur {{total}}',
  understand: 'J’ai compris',
  steps: {
    time: {
      title: 'Quand partez-vous ?',
      subtitle: 'Trois questions pour trouver votre trek.',
    },
    landscapes: {
      title: 'Quels paysages vous attirent ?',
      subtitle: 'Choisissez-en autant que vous voulez.',
    },
    effort: {
      title: 'Quel effort, quel isolement ?',
      subtitle: 'Vous pourrez tout modifier dans Profil.',
    },
    safety: { title: 'Partez en sécurité', subtitle: 'Sur le sentier, c’est vous qui décidez.' },
  },
  preferencesTitle: 'Préférences de trek',
  duration: 'Jours de marche',
  minDays: 'Au moins',
  maxDays: 'Au plus',
  dayRange: '{{minDays}}–{{maxDays}} jours',
  months: 'Mois',
  anyMonth: 'Toute l’année',
  landscapes: 'Paysages',
  difficulty: 'Difficulté maximale',
  difficultyHints: {
    easy: 'Bons sentiers et montées douces.',
    moderate: 'Jusqu’aux sentiers irréguliers et aux montées soutenues.',
    hard: 'Jusqu’aux longues journées raides par de hauts cols.',
    expert: 'Jusqu’aux passages rocheux, exposés ou en haute altitude.',
  },
  remoteness: 'Isolement maximal',
  remotenessLevels: {
    level1: 'De village en village',
    level2: 'Près des vallées',
    level3: 'Arrière-pays',
    level4: 'Isolé',
    level5: 'Pleine nature',
  },
  remotenessHints: {
    level1: 'Une route et un commerce chaque jour.',
    level2: 'Un village ou une route presque chaque jour.',
    level3: 'À un ou deux jours de la première route.',
    level4: 'Plusieurs jours sans route, avec peu de réseau.',
    level5: 'En autonomie, à plusieurs jours des secours.',
  },
  fitness: 'Votre forme',
  fitnessHint: 'Ajuste les temps de marche affichés.',
};
