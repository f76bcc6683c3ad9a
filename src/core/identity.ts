/** The same in every language. */
export const APP_NAME = 'Chores for Two';

/** What the stores and the system know the app by. The bundle id is the publisher's to choose. */
export const BUNDLE_ID = 'app.choresfortwo';
export const URL_SCHEME = 'choresfortwo';
export const WIDGET_NAME = 'ChoresWidget';
