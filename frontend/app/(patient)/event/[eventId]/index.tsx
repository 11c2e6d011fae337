export { EventScreen as default } from '../../../../components/calendar/EventScreen';
