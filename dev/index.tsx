import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import { createPreview } from './preview/createPreview';
import { loadFonts } from './preview/loadFonts';

async function startPreview(): Promise<void> {
  const parameters = new URLSearchParams(window.location.search);
  const [preview] = await Promise.all([createPreview(parameters), loadFonts()]);
  window.preview = preview;
  registerRootComponent(() => <App services={preview.services} />);
}

void startPreview();
