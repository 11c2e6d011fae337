export { NewPlanScreen as default } from '../../../components/calendar/PlanScreens';
