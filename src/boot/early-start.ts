import { openEngine } from './engine';

// SQLite's worker starts up while the router and the screens load. The widget's page needs none.
// A failure is shown by the screen that asks next.
if (!location.pathname.startsWith('/widget')) openEngine().catch(() => undefined);
