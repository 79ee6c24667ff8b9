export { SheetsScreen as default } from '@/components/storySheets/SheetsScreen';
