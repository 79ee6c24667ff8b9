import type { Translation } from '../../translation';
import type { settingsStrings as english } from '../en/settings';

export const settingsStrings: Translation<typeof english> = {
  title: 'Ajustes',
  caption: 'Tu escritorio',
  writing: 'Escritura',
  author: 'Nombre de autor',
  authorHint: 'Los proyectos nuevos lo usan en la portada y el encabezado.',
  defaultTemplate: 'Plantilla predeterminada',
  autosave: 'Guardado automático',
  autosaveValue: '{{seconds}} s tras la última tecla',
  appearance: 'Apariencia',
  language: 'Idioma',
  theme: 'Tema',
  device: 'Igual que el dispositivo',
  dark: 'Oscuro',
  light: 'Claro',
  data: 'Tus datos',
  crashReports: 'Informes de fallos',
  crashReportsHint: 'Guarda un registro en este dispositivo, sin nada de tu texto. No se envía nada.',
  crashLog: 'Registro de fallos',
  crashLogEmpty: 'No ha fallado nada.',
  crashLogFailed: 'El registro de fallos no está disponible.',
  share: 'Compartir',
  clear: 'Borrar',
  fonts: 'Courier Prime, Tinos, Arimo, Cousine, Kalam y Geist se usan bajo la SIL Open Font License.',
};
