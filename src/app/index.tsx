export { ListScreen as default } from '../ui/list/list-screen';
