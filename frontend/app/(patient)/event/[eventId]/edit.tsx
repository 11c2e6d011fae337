export { EditPlanScreen as default } from '../../../../components/calendar/PlanScreens';
