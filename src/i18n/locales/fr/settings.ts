import type { Translation } from '../../translation';
import type { settingsStrings as english } from '../en/settings';

export const settingsStrings: Translation<typeof english> = {
  title: 'Réglages',
  caption: 'Votre bureau',
  writing: 'Écriture',
  author: 'Nom d’auteur',
  authorHint: 'Les nouveaux projets le reprennent sur la page de titre et en en-tête.',
  defaultTemplate: 'Modèle par défaut',
  autosave: 'Enregistrement automatique',
  autosaveValue: '{{seconds}} s après la dernière frappe',
  appearance: 'Apparence',
  language: 'Langue',
  theme: 'Thème',
  device: 'Comme l’appareil',
  dark: 'Sombre',
  light: 'Clair',
  data: 'Vos données',
  crashReports: 'Rapports d’incident',
  crashReportsHint: 'Tient un journal sur cet appareil, sans rien de votre texte. Rien n’est envoyé.',
  crashLog: 'Journal des incidents',
  crashLogEmpty: 'Aucun incident.',
  crashLogFailed: 'Le journal des incidents est indisponible.',
  share: 'Partager',
  clear: 'Effacer',
  fonts: 'Courier Prime, Tinos, Arimo, Cousine, Kalam et Geist sont utilisées sous licence SIL Open Font License.',
};
