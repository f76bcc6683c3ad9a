export { redirectSystemPath } from '../ui/shell/widget-links';
