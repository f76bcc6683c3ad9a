export { EditorScreen as default } from '../ui/editor/editor-screen';
