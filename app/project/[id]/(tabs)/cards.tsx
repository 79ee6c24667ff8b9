export { Corkboard as default } from '@/components/corkboard/Corkboard';
