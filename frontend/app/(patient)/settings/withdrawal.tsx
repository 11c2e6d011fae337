export { WithdrawalScreen as default } from '../../../components/settings/WithdrawalScreen';
