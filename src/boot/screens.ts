// The browser's second script starts here. See index.web.ts.
import 'expo-router/entry';
