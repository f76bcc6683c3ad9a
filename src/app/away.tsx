export { AwayScreen as default } from '../ui/away/away-screen';
