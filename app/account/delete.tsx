import { DeleteAccountScreen } from '@/components/account/delete-account-screen';

export default DeleteAccountScreen;
