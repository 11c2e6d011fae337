export { MissionScreen as default } from '../../../components/guidance/MissionScreen';
