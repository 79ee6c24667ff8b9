export { OutlineScreen as default } from '@/components/outline/OutlineScreen';
