export { NotFound as default } from '@/components/ui/layout/NotFound';
