import { openEarly } from './engine';

// SQLite's worker starts up while the router and the screens load. The widget's page needs none.
if (!location.pathname.startsWith('/widget')) openEarly();
