export { DiscoverScreen as default } from '@/components/discover/discover-screen';
