export { NewProjectScreen as default } from '@/components/library/NewProjectScreen';
