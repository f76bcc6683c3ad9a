export { WidgetScreen as default } from '../ui/widget/widget-screen';
