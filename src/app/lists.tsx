export { ListsScreen as default } from '../ui/lists/lists-screen';
