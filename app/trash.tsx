export { TrashScreen as default } from '@/components/library/TrashScreen';
