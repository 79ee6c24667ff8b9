export { DeletedItemsScreen as default } from '@/components/outline/DeletedItemsScreen';
