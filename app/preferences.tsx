export { PreferencesScreen as default } from '@/components/preferences/preferences-screen';
