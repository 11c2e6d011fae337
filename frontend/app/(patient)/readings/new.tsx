export { ManualReadingScreen as default } from '../../../components/condition/ManualReadingScreen';
