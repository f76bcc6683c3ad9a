// The browser's second script starts here. See index.web.ts.
import '@expo/metro-runtime';
import { ExpoRoot } from 'expo-router';
import { ctx } from 'expo-router/_ctx';
import { startTransition } from 'react';
import { createRoot } from 'react-dom/client';
import { wordsFor } from '../core/words/catalogue';
import { readTag } from '../platform/locale';

const root = createRoot(document.getElementById('root') as HTMLElement);
// In slices, so that SQLite's worker is answered meanwhile.
startTransition(() => root.render(<ExpoRoot context={ctx} />));
document.title = wordsFor({ tag: readTag() }).pageTitle;
