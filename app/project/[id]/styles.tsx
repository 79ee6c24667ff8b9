export { StyleSheetScreen as default } from '@/components/formatting/StyleSheetScreen';
