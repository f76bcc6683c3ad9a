export { RecapScreen as default } from '../ui/recap/recap-screen';
