export { SafetyScreen as default } from '@/components/legal/safety-screen';
