export { DetailsScreen as default } from '@/components/outline/DetailsScreen';
