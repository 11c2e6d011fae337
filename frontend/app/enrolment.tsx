export { ApplicantScreen as default } from '../components/enrolment/ApplicantScreen';
